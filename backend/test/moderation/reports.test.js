import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { ERASURE_JOB_NAME } from '../../src/services/accountErasureService.js';
import { createApplicationContext, createJobContext } from '../factories/applicationFactory.js';
import { createBlock, createInquiry, sendMessage } from '../factories/chatFactory.js';
import { uploadMedia } from '../factories/mediaFactory.js';
import {
  createListingReportContext,
  createMessageReportContext,
  createModerator,
  createReport,
} from '../factories/moderationFactory.js';
import { createProfessional } from '../factories/profileFactory.js';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';

const backend = await setUpBackend();
const moderator = await createModerator(backend);

function sendReport(reporter, targetType, target, values) {
  return reporter.api.post('/reports').send({ targetType, targetId: target.id, reason: 'scam', ...values });
}

async function getCopiedContent(report) {
  return (await getBody(moderator.api.get(`/moderation/reports/${report.id}`))).content;
}

describe('POST /reports', () => {
  test('accepts a reason in free text', async () => {
    const { professional, listing } = await createJobContext(backend);

    const { status, body } = await sendReport(professional, 'listing', listing, { reason: 'Asks for a fee' });

    assert.deepEqual([status, body.reason], [201, 'Asks for a fee']);
  });

  test('a retry returns the same report', async () => {
    const { professional, listing, report } = await createListingReportContext(backend);

    assert.deepEqual(await getBody(sendReport(professional, 'listing', listing)), report);
  });

  for (const [reporterName, targetName] of [
    ['professional', 'owner'],
    ['owner', 'professional'],
  ]) {
    test(`the ${reporterName} can report the ${targetName} after a block by the owner`, async () => {
      const context = await createApplicationContext(backend);
      await createBlock(context.owner, context.professional);

      assert.equal((await sendReport(context[reporterName], 'user', context[targetName])).status, 201);
    });
  }

  test('returns 403 for the content of the reporter', async () => {
    const { owner, listing } = await createJobContext(backend);

    assert.equal((await sendReport(owner, 'listing', listing)).status, 403);
  });

  test('returns 429 after 50 reports in a day', async () => {
    const { professional, listing } = await createJobContext(backend);
    await Promise.all(
      Array.from({ length: 50 }, () => getBody(sendReport(professional, 'listing', listing))),
    );

    assert.equal((await sendReport(professional, 'listing', listing)).status, 429);
  });

  test('returns 404 for a draft', async () => {
    const { professional, listing } = await createJobContext(backend, { status: 'draft' });

    assert.equal((await sendReport(professional, 'listing', listing)).status, 404);
  });

  test('returns 404 for a message between other users', async () => {
    const { message } = await createMessageReportContext(backend);

    assert.equal((await sendReport(await createProfessional(backend), 'message', message)).status, 404);
  });

  test('returns 404 for a professional who never contacted the reporter', async () => {
    const { professional, owner } = await createJobContext(backend);

    assert.equal((await sendReport(owner, 'user', professional)).status, 404);
  });

  test('returns 404 for a professional who opened a conversation without writing', async () => {
    const { professional, owner } = await createInquiry(backend);

    assert.equal((await sendReport(owner, 'user', professional)).status, 404);
  });

  test('accepts a professional who wrote to the reporter', async () => {
    const { professional, owner, conversation } = await createInquiry(backend);
    await sendMessage(professional, conversation);

    assert.equal((await sendReport(owner, 'user', professional)).status, 201);
  });

  for (const [description, values] of [
    ['a blank reason', { reason: ' ' }],
    ['details of 1,001 characters', { details: 'x'.repeat(1001) }],
    ['an unknown targetType', { targetType: 'business' }],
  ]) {
    test(`returns 400 for ${description}`, async () => {
      const { professional, listing } = await createJobContext(backend);

      assert.equal((await sendReport(professional, 'listing', listing, values)).status, 400);
    });
  }
});

describe('the copy in a report', () => {
  test('does not change when the listing is edited', async () => {
    const { owner, listing, report } = await createListingReportContext(backend, { title: 'Pay to apply' });

    await getBody(owner.api.put(`/listings/${listing.id}`).send({ ...listing, title: 'Senior colorist' }));

    assert.equal((await getCopiedContent(report)).texts[0], 'Pay to apply');
  });

  test('has only the reported message of a conversation', async () => {
    const { report, photo, message } = await createMessageReportContext(backend, 'Wire the deposit today');

    assert.deepEqual(await getCopiedContent(report), {
      authorName: 'Juniper Salon',
      listingTitle: 'Window chair for rent',
      sentAt: message.sentAt,
      texts: ['Wire the deposit today'],
      photoMediaIds: [photo.id],
    });
  });

  test('has the portfolio of a profile, and no documents', async () => {
    const { professional, owner } = await createApplicationContext(backend);
    const photo = await uploadMedia(professional, { kind: 'portfolio', caption: 'Copper bob' });
    await uploadMedia(professional, { kind: 'certification' });

    const report = await createReport(owner, { targetType: 'user', targetId: professional.id });

    assert.deepEqual(await getCopiedContent(report), {
      authorName: 'Maya Torres',
      texts: ['Maya Torres', 'Copper bob'],
      photoMediaIds: [photo.id],
    });
  });

  test('keeps its photo after the account of the author is erased', async () => {
    const { owner, report, photo } = await createMessageReportContext(backend);
    const expectedBytes = await getBody(owner.api.get(`/media/${photo.id}`));

    await owner.api.delete('/me');
    await backend.runJob(ERASURE_JOB_NAME);

    assert.deepEqual(
      await getBody(moderator.api.get(`/moderation/reports/${report.id}/photos/${photo.id}`)),
      expectedBytes,
    );
  });

  for (const [description, daysSinceResolution, expectedStatus] of [
    ['is kept while the report is open', null, 200],
    ['is kept 29 days after resolution', 29, 200],
    ['is deleted 30 days after resolution', 30, 404],
  ]) {
    test(description, async () => {
      const { report, photo } = await createMessageReportContext(backend);
      await backend.pool.query(
        `UPDATE reports SET created_at = now() - interval '1 year', resolved_at = now() - make_interval(days => $2)
         WHERE id = $1`,
        [report.id, daysSinceResolution],
      );

      await backend.runJob('delete_expired_reports');

      const { status } = await moderator.api.get(`/moderation/reports/${report.id}/photos/${photo.id}`);
      assert.equal(status, expectedStatus);
    });
  }
});
