import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { AUSTIN_COORDINATES, createAccount } from '../factories/accountFactory.js';
import { createApplicationContext } from '../factories/applicationFactory.js';
import { uploadMedia } from '../factories/mediaFactory.js';
import { createProfessional, saveProfile, sendProfile } from '../factories/profileFactory.js';
import { GAZETTEER_TEMPLATE } from '../support/gazetteerTemplate.js';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';

const backend = await setUpBackend({ template: GAZETTEER_TEMPLATE });

describe('PUT /me/profile', () => {
  test('GET /me/profile is 404 before the first save', async () => {
    const account = await createAccount(backend, { role: 'pro' });

    assert.equal((await account.api.get('/me/profile')).status, 404);
  });

  test('stores every field', async () => {
    const professional = await createProfessional(backend);
    const avatar = await uploadMedia(professional, { kind: 'avatar' });
    const values = {
      displayName: 'Trần Thị Mai',
      primaryProfession: 'other',
      customProfessionLabel: 'Braider',
      professions: ['colorist'],
      yearsExperience: 0,
      bio: '<b>Knotless</b> braids; "no" drop table',
      ...AUSTIN_COORDINATES,
      placeLabel: '78704',
      radiusKm: 8.047,
      avatarMediaId: avatar.id,
      licenses: [{ type: 'Cosmetology', issuingRegion: 'Texas', number: '1234567', expiresOn: '2030-05-31' }],
      spokenLanguages: ['en', 'vi'],
      instagramHandle: 'mai.braids',
    };

    await saveProfile(professional, values);

    assert.deepEqual(await getBody(professional.api.get('/me/profile')), {
      ...values,
      userId: professional.id,
      avatarPath: avatar.path,
    });
  });

  test('drops a custom profession label unless a profession is "other"', async () => {
    const { profile } = await createProfessional(backend, { customProfessionLabel: 'Braider' });

    assert.equal(profile.customProfessionLabel, null);
  });

  test('refuses an owner', async () => {
    const response = await sendProfile(await createAccount(backend, { role: 'owner' }));

    assert.equal(response.status, 403);
  });

  test("refuses another account's avatar", async () => {
    const avatar = await uploadMedia(await createAccount(backend), { kind: 'avatar' });

    const response = await sendProfile(await createProfessional(backend), { avatarMediaId: avatar.id });

    assert.equal(response.body.error.fields.avatarMediaId.code, 'invalid_media');
  });

  test('refuses an item of another kind as the avatar', async () => {
    const professional = await createProfessional(backend);
    const certification = await uploadMedia(professional, { kind: 'certification' });

    const response = await sendProfile(professional, { avatarMediaId: certification.id });

    assert.equal(response.body.error.fields.avatarMediaId.code, 'invalid_media');
  });

  const invalidFields = [
    ['displayName', '   ', 'required'],
    ['displayName', 'Ma\0ya', 'invalid_character'],
    ['primaryProfession', 'pilot', 'invalid'],
    ['bio', 'x'.repeat(1001), 'too_long'],
    ['yearsExperience', 2.5, 'invalid_year_count'],
    ['yearsExperience', -1, 'too_small'],
    ['lat', 91, 'too_big'],
    ['radiusKm', 201, 'too_big'],
    ['licenses', [{ type: 'Barber' }], 'required'],
    ['licenses', [{ type: 'Barber', issuingRegion: 'Texas', expiresOn: '2030-02-30' }], 'invalid'],
    ['licenses', [{ type: 'wetback', issuingRegion: 'Texas' }], 'offensive_language'],
    ['spokenLanguages', ['English'], 'invalid'],
  ];
  for (const [fieldName, value, expectedCode] of invalidFields) {
    test(`reports ${expectedCode} at ${fieldName}`, async () => {
      const response = await sendProfile(await createAccount(backend, { role: 'pro' }), {
        [fieldName]: value,
      });

      assert.equal(response.body.error.fields[fieldName].code, expectedCode);
    });
  }
});

describe('GET /profiles/:userId', () => {
  async function readProfileAsOwner() {
    const { professional, owner } = await createApplicationContext(backend);
    await saveProfile(professional, { placeLabel: '600 Congress Ave, Austin, TX 78701' });
    return getBody(owner.api.get(`/profiles/${professional.id}`));
  }

  test('an owner sees the city in place of the typed address', async () => {
    assert.equal((await readProfileAsOwner()).placeLabel, 'Austin, TX');
  });

  test('an owner receives no coordinates or email address', async () => {
    assert.doesNotMatch(JSON.stringify(await readProfileAsOwner()), /30\.26|97\.74|@/);
  });
});
