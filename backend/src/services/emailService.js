import { getTranslator } from '../i18n/index.js';
import { renderView } from '../views/renderView.js';

function formatPlainText(sections) {
  return sections.map(({ text, url }) => (url ? `${text}: ${url}` : text)).join('\n\n');
}

/**
 * Sends an email with a text part and an HTML part. Each of `sections` is `{ text, url?, isProminent? }`.
 * Further options, such as `headers` or `icalEvent`, are passed to nodemailer.
 */
export function sendEmail({ mailer, config }, { to, locale, subject, sections, ...mailOptions }) {
  const footer = getTranslator(locale, 'email')('footer', { supportEmail: config.supportEmail });
  return mailer.sendMail({
    to,
    subject,
    text: formatPlainText([...sections, { text: footer }]),
    html: renderView('email', { locale, subject, sections, footer }),
    ...mailOptions,
  });
}
