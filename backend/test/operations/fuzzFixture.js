import { randomUUID } from 'node:crypto';
import { createProposalContext } from '../factories/applicationFactory.js';
import { createConversation, sendMessage } from '../factories/chatFactory.js';
import { uploadMedia } from '../factories/mediaFactory.js';
import { buildCriteria } from '../factories/searchFactory.js';
import { getBody } from '../support/getBody.js';

/**
 * Returns two related accounts, with the ids and field values that routes accept from them. Schemas ignore
 * unknown fields, so one body is valid for most routes, and a single malformed field reaches the deepest code.
 */
export async function createFuzzFixture(backend) {
  const { professional, owner, listing, application } = await createProposalContext(backend);
  const conversation = await createConversation(professional, listing);
  await sendMessage(professional, conversation);
  const photo = await uploadMedia(professional);
  const reportValues = { targetType: 'listing', targetId: listing.id, reason: 'scam', details: '' };
  const report = await getBody(professional.api.post('/reports').send(reportValues));
  await backend.pool.query('UPDATE users SET is_moderator = true WHERE id = $1', [professional.id]);
  const { proposedTimes } = application.interview;

  const idsByPathPattern = [
    [/listings\/:id/, listing.id],
    [/^\/businesses/, owner.business.id],
    [/^\/applications/, application.id],
    [/^\/conversations/, conversation.id],
    [/^\/media/, photo.id],
    [/reports\/:id/, report.id],
    [/./, professional.id],
  ];
  const inputsByPathPattern = [
    [
      /^\/(auth|delete-account)/,
      { email: professional.email, code: '123456', password: 'amber shears', locale: 'en' },
    ],
    [/^\/me\/password/, { currentPassword: 'amber shears', password: 'navy clippers' }],
    [/^\/me\/profile/, professional.profile],
    [/^\/me(\/role)?$/, { role: 'pro', locale: 'en', theme: 'dark', unit: 'km', notificationSettings: {} }],
    [/interview/, { proposedTimes, startsAt: proposedTimes[0], durationMinutes: 30, location: '' }],
    [
      /applications/,
      {
        status: 'offered',
        note: '',
        privateNote: '',
        businessId: owner.business.id,
        resumeMediaId: undefined,
      },
    ],
    [/^\/businesses/, { ...owner.business, id: undefined }],
    [
      /^\/saved-searches/,
      buildCriteria({
        query: 'color',
        locationLabel: '',
        payType: ['hourly'],
        minPay: 10,
        startDate: '2030-01-01',
      }),
    ],
    [
      /listings/,
      {
        ...listing,
        ...buildCriteria({
          query: 'color',
          postedWithinDays: 7,
          maxWeeklyRent: 300,
          availableBy: '2030-01-01',
        }),
        id: undefined,
      },
    ],
    [
      /^\/conversations/,
      { listingId: listing.id, proId: professional.id, sequenceNumber: 1, afterSequenceNumber: 0 },
    ],
    [/^\/blocks/, { blockedId: randomUUID() }],
    [/media/, { kind: 'portfolio', caption: '', sortOrder: 0, mediaIds: [photo.id], size: 'thumbnail' }],
    [
      /^\/geocode/,
      { query: 'Austin, TX 78704', biasCoordinates: { lat: 30, lng: -97 }, lat: undefined, lng: undefined },
    ],
    [/reports/, { ...reportValues, action: 'dismiss', status: 'open' }],
    [/./, { notificationIds: [randomUUID()], locale: 'en', token: 'token', path: '/' }],
  ];

  return {
    accounts: [professional, owner],
    conversation,
    getValidId: (path) => idsByPathPattern.find(([pattern]) => pattern.test(path))[1],
    getValidInput: (path) => inputsByPathPattern.find(([pattern]) => pattern.test(path))[1],
  };
}
