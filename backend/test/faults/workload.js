import { randomUUID } from 'node:crypto';
import { getFutureTime } from '../factories/applicationFactory.js';
import { createInquiry } from '../factories/chatFactory.js';
import { createJobListing } from '../factories/listingFactory.js';
import { sendUpload } from '../factories/mediaFactory.js';
import { createRetryingClient } from './retryingClient.js';

const PAIR_COUNT = 25;
const JOBS_PER_PAIR = 3;
const MESSAGES_PER_CLIENT = 24;
const PHOTO_INTERVAL = 8;

async function runHiring({ professional, owner, jobs }, acknowledged) {
  for (const job of jobs) {
    const { id } = await professional.sendRequest((api) =>
      api.post(`/listings/${job.id}/applications`).send({}),
    );
    await owner.sendRequest((api) => api.post(`/applications/${id}/view`));
    await owner.sendRequest((api) => api.put(`/applications/${id}/status`).send({ status: 'shortlisted' }));
    const startsAt = getFutureTime(3);
    await owner.sendRequest((api) =>
      api.put(`/applications/${id}/interview`).send({ proposedTimes: [startsAt] }),
    );
    await professional.sendRequest((api) => api.put(`/applications/${id}/interview/time`).send({ startsAt }));
    await owner.sendRequest((api) => api.put(`/applications/${id}/status`).send({ status: 'offered' }));
    acknowledged.applicationIds.push(id);
  }
}

async function runChat(client, conversationId, acknowledged) {
  for (let index = 1; index <= MESSAGES_PER_CLIENT; index++) {
    const mediaId = index % PHOTO_INTERVAL === 0 ? randomUUID() : null;
    if (mediaId) {
      await client.sendRequest((api) => sendUpload({ api }, { id: mediaId, kind: 'chat' }));
      acknowledged.photos.push({ mediaId, account: client.account });
    }
    const { id, sequenceNumber } = await client.sendMessage({
      clientId: randomUUID(),
      conversationId,
      body: String(index),
      mediaId,
    });
    acknowledged.messages.push({ id, sequenceNumber });
  }
  client.close();
}

async function createPair(cluster, serverIndex, onRetry) {
  const { professional, owner, conversation } = await createInquiry(cluster);
  const { servers } = cluster;
  return {
    conversation,
    jobs: await Promise.all(Array.from({ length: JOBS_PER_PAIR }, () => createJobListing(owner))),
    professional: createRetryingClient({ servers, account: professional, serverIndex, onRetry }),
    owner: createRetryingClient({ servers, account: owner, serverIndex: serverIndex + 1, onRetry }),
  };
}

/** Starts 50 clients that chat, apply and change statuses. `completion` resolves when all have finished. */
export async function startWorkload(cluster) {
  const acknowledged = { applicationIds: [], messages: [], photos: [] };
  let retryCount = 0;
  const pairs = await Promise.all(
    Array.from({ length: PAIR_COUNT }, (_, index) => createPair(cluster, index, () => retryCount++)),
  );
  const completion = Promise.all(
    pairs.flatMap((pair) => [
      runHiring(pair, acknowledged),
      runChat(pair.professional, pair.conversation.id, acknowledged),
      runChat(pair.owner, pair.conversation.id, acknowledged),
    ]),
  );
  return { acknowledged, completion, getRetryCount: () => retryCount };
}
