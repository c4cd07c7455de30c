import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

const NAVY = '#0F2137';
const ACCENT = '#C2410C';

function renderPdf(options, writeContent) {
  const document = new PDFDocument({ size: 'LETTER', margin: 64, ...options });
  writeContent(document);
  document.end();
  return buffer(document);
}

/** The standard PDF fonts have no Vietnamese letters. */
function removeDiacritics(text) {
  return text.normalize('NFD').replace(/\p{Mark}/gu, '');
}

export function renderResume({ displayName, professionLabel, yearsExperience, bio, captions }) {
  const firstYear = new Date().getFullYear() - yearsExperience;
  const sections = {
    Profile: [bio],
    Experience: [
      `${professionLabel}, Eastside Collective, ${firstYear + 1} to today`,
      'Built a full book through referrals, and trained new team members.',
      `Apprentice, Studio Eleven, ${firstYear} to ${firstYear + 1}`,
    ],
    'Recent work': captions,
    Training: [`State license, ${firstYear}`, 'Sanitation and infection control, renewed every two years'],
  };
  return renderPdf({}, (document) => {
    document.font('Helvetica-Bold').fontSize(30).fillColor(NAVY).text(removeDiacritics(displayName));
    document.font('Helvetica').fontSize(14).text(`${professionLabel} in Austin, TX`);
    for (const [heading, lines] of Object.entries(sections)) {
      document.moveDown(1.5).font('Helvetica-Bold').fontSize(14).fillColor(ACCENT).text(heading);
      document
        .moveDown(0.4)
        .font('Helvetica')
        .fontSize(12)
        .fillColor(NAVY)
        .text(lines.join('\n'), { lineGap: 5 });
    }
  });
}

export function renderCertificate(displayName) {
  return renderPdf({ layout: 'landscape' }, (document) => {
    document.lineWidth(4).rect(32, 32, 728, 548).stroke(ACCENT);
    document
      .fillColor(NAVY)
      .font('Times-Roman')
      .fontSize(24)
      .text('Certificate of Completion', 64, 190, { align: 'center' });
    document.moveDown().fontSize(44).text(removeDiacritics(displayName), { align: 'center' });
    document
      .moveDown(0.5)
      .fontSize(18)
      .text('Sanitation and infection control (sample)', { align: 'center' });
  });
}
