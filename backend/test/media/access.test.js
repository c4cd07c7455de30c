import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { createApplication, setApplicationStatus } from '../factories/applicationFactory.js';
import { createBlock, createConversation, sendMessage } from '../factories/chatFactory.js';
import { createBusiness, createJobListing, createOwner } from '../factories/listingFactory.js';
import { uploadMedia } from '../factories/mediaFactory.js';
import { createProfessional, saveProfile } from '../factories/profileFactory.js';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';

const backend = await setUpBackend();

const LICENSE = { type: 'Cosmetology', issuingRegion: 'Texas', number: '1234567', expiresOn: '2030-05-31' };

const PUBLIC = ['businessPhoto', 'listingPhoto'];
const PROFILE = ['profile', 'avatar', 'portfolio'];
const CREDENTIALS = ['certification', 'licenses'];
const PROFESSIONAL_ONLY = ['unusedAvatar', 'unsentChatPhoto'];
const OWNER_ONLY = ['draftPhoto', 'unusedBusinessPhoto'];
const ALL_DATA = [
  ...PUBLIC,
  ...PROFILE,
  ...CREDENTIALS,
  'resume',
  'chatPhoto',
  ...PROFESSIONAL_ONLY,
  ...OWNER_ONLY,
];

/** Returns a professional and an owner who have had no contact, with `items` of every kind. */
async function createContext() {
  const [professional, owner] = await Promise.all([createProfessional(backend), createOwner(backend)]);
  const uploads = {
    avatar: [professional, 'avatar'],
    unusedAvatar: [professional, 'avatar'],
    portfolio: [professional, 'portfolio'],
    resume: [professional, 'resume'],
    certification: [professional, 'certification'],
    chatPhoto: [professional, 'chat'],
    unsentChatPhoto: [professional, 'chat'],
    businessPhoto: [owner, 'business'],
    listingPhoto: [owner, 'business'],
    draftPhoto: [owner, 'business'],
    unusedBusinessPhoto: [owner, 'business'],
  };
  const items = {};
  for (const [name, [account, kind]] of Object.entries(uploads)) {
    items[name] = await uploadMedia(account, { kind });
  }
  await saveProfile(professional, { avatarMediaId: items.avatar.id, licenses: [LICENSE] });
  await createBusiness(owner, { photoMediaIds: [items.businessPhoto.id] });
  await createJobListing(owner, { status: 'draft', photoMediaIds: [items.draftPhoto.id] });
  const listing = await createJobListing(owner, { photoMediaIds: [items.listingPhoto.id] });
  return { professional, owner, listing, items };
}

function applyToJob({ professional, listing, items }) {
  return createApplication(professional, listing, { resumeMediaId: items.resume.id });
}

function applyWithoutResume({ professional, listing }) {
  return createApplication(professional, listing, { resumeMediaId: null });
}

async function applyAndWithdraw(context) {
  await setApplicationStatus(context.professional, await applyToJob(context), 'withdrawn');
}

async function applyAndReject(context) {
  await setApplicationStatus(context.owner, await applyToJob(context), 'rejected');
}

function openConversation({ professional, listing }) {
  return createConversation(professional, listing);
}

async function sendPhoto(context) {
  await sendMessage(context.professional, await openConversation(context), '', {
    mediaId: context.items.chatPhoto.id,
  });
}

async function sendOwnerMessage(context) {
  await sendMessage(context.owner, await openConversation(context), 'Hello');
}

function closeListing({ owner, listing }) {
  return getBody(owner.api.put(`/listings/${listing.id}/status`).send({ status: 'closed' }));
}

function blockOwner({ professional, owner }) {
  return createBlock(professional, owner);
}

function blockProfessional({ professional, owner }) {
  return createBlock(owner, professional);
}

function deleteProfessional({ professional }) {
  return getBody(professional.api.delete('/me'));
}

function suspendProfessional({ professional }) {
  return backend.pool.query('UPDATE users SET suspended_at = now() WHERE id = $1', [professional.id]);
}

const READERS = {
  professional: (context) => context.professional,
  owner: (context) => context.owner,
  otherProfessional: () => createProfessional(backend),
  otherOwner: () => createOwner(backend),
};

const OWN_DATA = [...PROFILE, ...CREDENTIALS, 'resume', 'chatPhoto', ...PROFESSIONAL_ONLY];
const OWNER_DATA = [...PUBLIC, ...OWNER_ONLY];

// Each row is a reader, the steps that precede the read, and everything that is readable.
const ACCESS_TABLE = [
  ['professional', [], [...OWN_DATA, ...PUBLIC]],
  ['professional', [applyToJob, closeListing], [...OWN_DATA, ...PUBLIC]],
  ['professional', [applyToJob, blockProfessional], OWN_DATA],
  ['professional', [applyToJob, blockOwner], OWN_DATA],
  ['owner', [], OWNER_DATA],
  ['owner', [openConversation], OWNER_DATA],
  ['owner', [sendOwnerMessage], OWNER_DATA],
  ['owner', [sendPhoto], [...OWNER_DATA, ...PROFILE, 'chatPhoto']],
  ['owner', [applyToJob], [...OWNER_DATA, ...PROFILE, ...CREDENTIALS, 'resume']],
  ['owner', [applyWithoutResume], [...OWNER_DATA, ...PROFILE, ...CREDENTIALS]],
  ['owner', [applyAndReject], [...OWNER_DATA, ...PROFILE, ...CREDENTIALS, 'resume']],
  ['owner', [applyAndWithdraw], [...OWNER_DATA, ...PROFILE]],
  ['owner', [applyToJob, sendPhoto, blockOwner], OWNER_DATA],
  ['owner', [applyToJob, sendPhoto, blockProfessional], OWNER_DATA],
  ['owner', [applyToJob, sendPhoto, deleteProfessional], OWNER_DATA],
  ['owner', [applyToJob, suspendProfessional], OWNER_DATA],
  ['otherOwner', [applyToJob, sendPhoto], PUBLIC],
  ['otherProfessional', [applyToJob, sendPhoto], PUBLIC],
  ['otherProfessional', [closeListing], ['businessPhoto']],
];

for (const [readerName, steps, readableData] of ACCESS_TABLE) {
  describe(`${readerName} after [${steps.map((step) => step.name).join(', ')}]`, () => {
    let context;
    let reader;
    let profileResponse;

    before(async () => {
      context = await createContext();
      for (const runStep of steps) {
        await runStep(context);
      }
      reader = await READERS[readerName](context);
      profileResponse = await reader.api.get(`/profiles/${context.professional.id}`);
    });

    for (const name of ALL_DATA.filter((dataName) => dataName !== 'licenses')) {
      const expectedStatus = readableData.includes(name) ? 200 : 404;
      test(`${name} is ${expectedStatus}`, async () => {
        const response =
          name === 'profile' ? profileResponse : await reader.api.get(context.items[name].path);

        assert.equal(response.status, expectedStatus);
      });
    }

    test('the profile lists exactly the readable media', () => {
      const expectedKinds = ['certification', 'portfolio', 'resume'].filter((kind) =>
        readableData.includes(kind),
      );

      assert.deepEqual(profileResponse.body.media?.map((item) => item.kind) ?? [], expectedKinds);
    });

    test(`the licenses are ${readableData.includes('licenses') ? 'included' : 'omitted'}`, () => {
      assert.deepEqual(
        profileResponse.body.licenses ?? [],
        readableData.includes('licenses') ? [LICENSE] : [],
      );
    });
  });
}

test('every kind requires a session', async () => {
  const { items } = await createContext();

  const responses = await Promise.all(Object.values(items).map((item) => backend.api.get(item.path)));

  assert.deepEqual(new Set(responses.map((response) => response.status)), new Set([401]));
});
