import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { deleteUserMedia } from '../../src/services/mediaCleanupService.js';
import { writeStoredFile } from '../../src/services/mediaStorageService.js';
import { createAccount } from '../factories/accountFactory.js';
import { createApplication, createJobContext } from '../factories/applicationFactory.js';
import { createInquiry, sendMessage } from '../factories/chatFactory.js';
import { createBusiness, createJobListing, createOwner } from '../factories/listingFactory.js';
import { listOwnMedia, uploadMedia } from '../factories/mediaFactory.js';
import { saveProfile } from '../factories/profileFactory.js';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';
import { countStoredFiles } from '../support/storedFiles.js';

const backend = await setUpBackend();

async function runCleanupAfterTwoDays(account) {
  for (const table of ['media_items', 'media_files']) {
    await backend.pool.query(
      `UPDATE ${table} SET created_at = now() - interval '2 days' WHERE owner_id = $1`,
      [account.id],
    );
  }
  await backend.runJob('delete_unreferenced_media');
}

async function createSentResume() {
  const { professional, owner, listing } = await createJobContext(backend);
  const resume = await uploadMedia(professional, { kind: 'resume' });
  await createApplication(professional, listing, { resumeMediaId: resume.id });
  return { professional, owner, resume };
}

describe('DELETE /media/:id', () => {
  test('removes the files at once', async () => {
    const account = await createAccount(backend);
    const previousFileCount = await countStoredFiles(backend);
    const photo = await uploadMedia(account);

    await account.api.delete(photo.path);

    assert.equal(await countStoredFiles(backend), previousFileCount);
  });

  test('removes the photo from its listing', async () => {
    const owner = await createOwner(backend);
    const [firstPhoto, secondPhoto] = [
      await uploadMedia(owner, { kind: 'business' }),
      await uploadMedia(owner, { kind: 'business' }),
    ];
    const listing = await createJobListing(owner, { photoMediaIds: [firstPhoto.id, secondPhoto.id] });

    await owner.api.delete(firstPhoto.path);

    assert.deepEqual((await getBody(owner.api.get(`/listings/${listing.id}`))).photoMediaIds, [
      secondPhoto.id,
    ]);
  });

  test('removes a sent resume from the profile', async () => {
    const { professional, resume } = await createSentResume();

    await professional.api.delete(resume.path);

    assert.deepEqual(await listOwnMedia(professional, 'resume'), []);
  });

  test('leaves a sent resume with its application', async () => {
    const { professional, owner, resume } = await createSentResume();

    await getBody(professional.api.delete(resume.path));

    assert.equal((await owner.api.get(resume.path)).status, 200);
  });
});

describe('a new resume', () => {
  test('replaces the current one', async () => {
    const { professional } = await createSentResume();

    const newResume = await uploadMedia(professional, { kind: 'resume' });

    assert.deepEqual(await listOwnMedia(professional, 'resume'), [newResume]);
  });

  test('leaves the previous one with its application', async () => {
    const { professional, owner, resume } = await createSentResume();

    await uploadMedia(professional, { kind: 'resume' });

    await runCleanupAfterTwoDays(professional);
    const { media } = await getBody(owner.api.get(`/profiles/${professional.id}`));
    assert.deepEqual(
      media.map((item) => item.id),
      [resume.id],
    );
  });
});

describe('delete_unreferenced_media', () => {
  for (const kind of ['avatar', 'business', 'chat']) {
    test(`deletes an unused item of kind ${kind}`, async () => {
      const account = await createAccount(backend);
      const previousFileCount = await countStoredFiles(backend);
      await uploadMedia(account, { kind });

      await runCleanupAfterTwoDays(account);

      assert.equal(await countStoredFiles(backend), previousFileCount);
    });
  }

  const references = [
    ['a portfolio photo', 'professional', 'portfolio'],
    ['a certification', 'professional', 'certification'],
    ['the current resume', 'professional', 'resume'],
    [
      'the current avatar',
      'professional',
      'avatar',
      ({ professional }, id) => saveProfile(professional, { avatarMediaId: id }),
    ],
    [
      'a sent photo',
      'professional',
      'chat',
      ({ professional, conversation }, id) => sendMessage(professional, conversation, '', { mediaId: id }),
    ],
    [
      'a business photo',
      'owner',
      'business',
      ({ owner }, id) => createBusiness(owner, { photoMediaIds: [id] }),
    ],
    [
      'the photo of a draft',
      'owner',
      'business',
      ({ owner }, id) => createJobListing(owner, { status: 'draft', photoMediaIds: [id] }),
    ],
  ];
  for (const [description, accountName, kind, createReference] of references) {
    test(`keeps ${description}`, async () => {
      const context = await createInquiry(backend);
      const account = context[accountName];
      const item = await uploadMedia(account, { kind });
      await createReference?.(context, item.id);

      await runCleanupAfterTwoDays(account);

      assert.equal((await account.api.get(item.path)).status, 200);
    });
  }

  test('keeps a recent upload that a form has not saved yet', async () => {
    const account = await createAccount(backend);
    const photo = await uploadMedia(account, { kind: 'business' });

    await backend.runJob('delete_unreferenced_media');

    assert.equal((await account.api.get(photo.path)).status, 200);
  });

  test('deletes the file of an interrupted upload', async () => {
    const account = await createAccount(backend);
    const previousFileCount = await countStoredFiles(backend);
    await writeStoredFile(backend.dependencies, {
      ownerId: account.id,
      contentsBySize: { display: 'contents' },
    });

    await runCleanupAfterTwoDays(account);

    assert.equal(await countStoredFiles(backend), previousFileCount);
  });
});

test('deleteUserMedia also removes a resume that an application references', async () => {
  const previousFileCount = await countStoredFiles(backend);
  const { professional } = await createSentResume();

  await deleteUserMedia(backend.dependencies, professional.id);

  assert.equal(await countStoredFiles(backend), previousFileCount);
});
