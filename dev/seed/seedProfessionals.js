import { getTranslator } from '@chairwell/backend/src/i18n/index.js';
import { AUSTIN_COORDINATES, createAccount } from '@chairwell/backend/test/factories/accountFactory.js';
import { uploadMedia } from '@chairwell/backend/test/factories/mediaFactory.js';
import { getBody } from '@chairwell/backend/test/support/getBody.js';
import { renderAvatar, renderPortfolioPhoto } from './artwork/renderArtwork.js';
import { renderCertificate, renderResume } from './artwork/renderDocuments.js';
import { readSeedData } from './readSeedData.js';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins.js';

const t = getTranslator('en', 'trade');

async function seedProfessional(backend, values, index) {
  const { displayName, primaryProfession, captions } = values;
  const professionLabel = t(`profession.${primaryProfession}`);
  const email = index === 0 ? TEST_LOGINS.professional : `pro${index}@chairwell.test`;
  const account = await createAccount(backend, { email, role: 'pro', password: TEST_PASSWORD });

  const avatar = await uploadMedia(account, {
    kind: 'avatar',
    contents: await renderAvatar(values.avatar, index),
  });
  for (const [photoIndex, caption] of captions.entries()) {
    const contents = await renderPortfolioPhoto(primaryProfession, index + photoIndex);
    await uploadMedia(account, { kind: 'portfolio', caption, contents });
  }
  await uploadMedia(account, {
    kind: 'resume',
    fileName: `${displayName} resume.pdf`,
    contents: await renderResume({ ...values, professionLabel }),
  });
  await uploadMedia(account, {
    kind: 'certification',
    fileName: 'Sanitation certificate.pdf',
    contents: await renderCertificate(displayName),
  });

  const profile = await getBody(
    account.api.put('/me/profile').send({
      ...values,
      ...AUSTIN_COORDINATES,
      placeLabel: 'Austin, TX',
      avatarMediaId: avatar.id,
      spokenLanguages: ['en', ...(values.otherLanguages ?? [])],
      licenses: [
        {
          type: professionLabel,
          issuingRegion: 'Texas',
          number: String(1_840_200 + index * 137),
          expiresOn: `${new Date().getFullYear() + 1}-09-30`,
        },
      ],
    }),
  );
  return { ...account, profile };
}

export function seedProfessionals(backend) {
  return Promise.all(
    readSeedData('professionals').map((values, index) => seedProfessional(backend, values, index)),
  );
}
