import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { consumeQuota, QUOTAS } from '../../src/services/quotaService.js';
import { createAccount } from '../factories/accountFactory.js';
import { createApplication, createJobContext } from '../factories/applicationFactory.js';
import { listOwnMedia, sendUpload, uploadMedia } from '../factories/mediaFactory.js';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';
import { countStoredFiles } from '../support/storedFiles.js';

const backend = await setUpBackend();

async function createPortfolio(captions) {
  const account = await createAccount(backend);
  const photos = [];
  for (const caption of captions) {
    photos.push(await uploadMedia(account, { caption }));
  }
  return { account, photos };
}

async function listCaptions(account) {
  return (await listOwnMedia(account, 'portfolio')).map((photo) => photo.caption);
}

describe('limits', () => {
  for (const [kind, limit] of Object.entries({ portfolio: 30, certification: 10 })) {
    test(`concurrent uploads store at most ${limit} items of kind ${kind}`, async () => {
      const account = await createAccount(backend);
      const previousFileCount = await countStoredFiles(backend);

      const responses = await Promise.all(
        Array.from({ length: limit + 2 }, () => sendUpload(account, { kind })),
      );

      assert.deepEqual(
        responses.flatMap((response) => response.body.error?.code ?? []),
        ['media_limit_reached', 'media_limit_reached'],
      );
      // Each image has a display file and a thumbnail.
      assert.equal(await countStoredFiles(backend), previousFileCount + 2 * limit);
    });
  }

  test('upload 201 in a day is refused', async () => {
    const account = await createAccount(backend);
    await Promise.all(
      Array.from({ length: 200 }, () => consumeQuota(backend.dependencies, QUOTAS.uploads, account.id)),
    );

    assert.equal((await sendUpload(account)).status, 429);
  });
});

describe('a repeated id', () => {
  test('saves the new values in the same item', async () => {
    const { account, photos } = await createPortfolio(['Fade', 'Bob']);

    await uploadMedia(account, { id: photos[0].id, caption: 'Skin fade' });

    assert.deepEqual(await listCaptions(account), ['Skin fade', 'Bob']);
  });

  test('leaves no second file', async () => {
    const { account, photos } = await createPortfolio(['Fade']);
    const previousFileCount = await countStoredFiles(backend);

    await uploadMedia(account, { id: photos[0].id });

    assert.equal(await countStoredFiles(backend), previousFileCount);
  });

  test('makes one readable item when the requests are concurrent', async () => {
    const account = await createAccount(backend);
    const id = randomUUID();

    await Promise.all(Array.from({ length: 5 }, () => uploadMedia(account, { id })));

    assert.equal((await listOwnMedia(account, 'portfolio')).length, 1);
    assert.equal((await account.api.get(`/media/${id}`)).status, 200);
  });

  test("is a conflict if it is another account's", async () => {
    const { photos } = await createPortfolio(['Fade']);

    const response = await sendUpload(await createAccount(backend), { id: photos[0].id });

    assert.equal(response.status, 409);
  });

  test('is a conflict if it has another kind', async () => {
    const { account, photos } = await createPortfolio(['Fade']);

    const response = await sendUpload(account, { id: photos[0].id, kind: 'resume' });

    assert.equal(response.status, 409);
  });

  test('does not replace a resume that an owner has received', async () => {
    const { professional, listing } = await createJobContext(backend);
    const resume = await uploadMedia(professional, { kind: 'resume', fileName: 'first.pdf' });
    await createApplication(professional, listing, { resumeMediaId: resume.id });

    const item = await uploadMedia(professional, { id: resume.id, kind: 'resume', fileName: 'second.pdf' });

    assert.deepEqual(item, resume);
  });
});

describe('portfolio', () => {
  test('POST /media orders the photos by sortOrder', async () => {
    const account = await createAccount(backend);
    await uploadMedia(account, { caption: 'Bob', sortOrder: 5 });

    await uploadMedia(account, { caption: 'Fade', sortOrder: 2 });

    assert.deepEqual(await listCaptions(account), ['Fade', 'Bob']);
  });

  test('PUT /media/order puts the listed photos first', async () => {
    const { account, photos } = await createPortfolio(['Fade', 'Bob', 'Braids', 'Perm']);

    await account.api.put('/media/order').send({ mediaIds: [photos[2].id, photos[0].id] });

    assert.deepEqual(await listCaptions(account), ['Braids', 'Fade', 'Bob', 'Perm']);
  });

  test("PUT /media/order refuses another account's photo", async () => {
    const { photos } = await createPortfolio(['Fade']);
    const otherAccount = await createAccount(backend);

    const response = await otherAccount.api.put('/media/order').send({ mediaIds: [photos[0].id] });

    assert.equal(response.body.error.fields.mediaIds.code, 'invalid_media');
  });

  for (const [caption, expectedCaption] of [
    [' Skin fade ', 'Skin fade'],
    ['', null],
  ]) {
    test(`PATCH /media/:id stores the caption "${caption}" as ${expectedCaption}`, async () => {
      const { account, photos } = await createPortfolio(['Fade']);

      await account.api.patch(photos[0].path).send({ caption });

      assert.deepEqual(await listCaptions(account), [expectedCaption]);
    });
  }

  test('PATCH /media/:id refuses a caption with a slur', async () => {
    const { account, photos } = await createPortfolio(['Fade']);

    const response = await account.api.patch(photos[0].path).send({ caption: 'wetback' });

    assert.equal(response.body.error.fields.caption.code, 'offensive_language');
  });

  for (const method of ['patch', 'delete']) {
    test(`${method.toUpperCase()} of another account's item is 404`, async () => {
      const { photos } = await createPortfolio(['Fade']);
      const otherAccount = await createAccount(backend);

      const response = await otherAccount.api[method](photos[0].path).send({ caption: 'Bob' });

      assert.equal(response.status, 404);
    });
  }

  test('GET /me/media continues from its cursor', async () => {
    const { account, photos } = await createPortfolio(['Fade', 'Bob', 'Braids']);
    const { nextCursor } = await getBody(account.api.get('/me/media?limit=2'));

    const page = await getBody(account.api.get('/me/media').query({ cursor: nextCursor }));

    assert.deepEqual(page, { items: [photos[2]], nextCursor: null });
  });
});

describe('invalid input', () => {
  const invalidFields = [
    ['kind', 'video', 'invalid'],
    ['id', '42', 'invalid'],
    ['caption', 'x'.repeat(201), 'too_long'],
    ['caption', 'a\0b', 'invalid_character'],
    ['caption', 'wetback', 'offensive_language'],
    ['sortOrder', '1e12', 'too_big'],
  ];
  for (const [fieldName, value, expectedCode] of invalidFields) {
    test(`POST /media reports ${expectedCode} at ${fieldName}`, async () => {
      const response = await sendUpload(await createAccount(backend), { [fieldName]: value });

      assert.equal(response.body.error.fields[fieldName].code, expectedCode);
    });
  }

  const malformedBodies = [
    ['a JSON body', 'application/json', '{}'],
    ['a multipart body without a boundary', 'multipart/form-data', 'text'],
    ['an unterminated multipart body', 'multipart/form-data; boundary=x', '--x\r\n'],
  ];
  for (const [description, contentType, body] of malformedBodies) {
    test(`POST /media with ${description} is 400`, async () => {
      const account = await createAccount(backend);

      const response = await account.api.post('/media').set('Content-Type', contentType).send(body);

      assert.equal(response.status, 400);
    });
  }
});
