import { buffer as readStreamBytes } from 'node:stream/consumers';
import { runInTransaction } from '../models/database.js';
import { findIdenticalOpenReport, insertReport, insertReportPhoto } from '../models/reportModel.js';
import { findReportTarget } from '../models/reportTargetModel.js';
import { ApiError, NotFoundError } from '../utils/apiError.js';
import { openMediaFile } from './mediaReadService.js';
import { consumeQuota, QUOTAS } from './quotaService.js';

const MAX_COPIED_PHOTOS = 50;

async function copyTarget(pool, { targetType, targetId, reporterId }) {
  const target = await findReportTarget(pool, { targetType, targetId, reporterId });
  if (!target) {
    throw new NotFoundError(targetType, targetId);
  }
  const { authorId, texts, photoMediaIds, ...context } = target;
  if (authorId === reporterId) {
    throw new ApiError(403, 'own_content', `${targetType} "${targetId}" belongs to the reporter`);
  }
  const content = {
    ...context,
    texts: texts.filter(Boolean),
    photoMediaIds: [...new Set(photoMediaIds.filter(Boolean))].slice(0, MAX_COPIED_PHOTOS),
  };
  return { authorId, content };
}

/** Returns null for a photo that its owner deleted during the request. */
async function copyPhoto(dependencies, { mediaId, size }) {
  try {
    const { stream, mime } = await openMediaFile(dependencies, { mediaId, size });
    return { mediaId, mime, bytes: await readStreamBytes(stream) };
  } catch (error) {
    if (error instanceof NotFoundError) {
      return null;
    }
    throw error;
  }
}

async function saveReport(dependencies, values) {
  // A message's photo is often a screenshot, which must stay legible. Other targets can have dozens.
  const size = values.targetType === 'message' ? 'display' : 'thumbnail';
  const photos = await Promise.all(
    values.content.photoMediaIds.map((mediaId) => copyPhoto(dependencies, { mediaId, size })),
  );
  return runInTransaction(dependencies.pool, async (transaction) => {
    const report = await insertReport(transaction, values);
    for (const photo of photos.filter(Boolean)) {
      await insertReportPhoto(transaction, { reportId: report.id, ...photo });
    }
    return report;
  });
}

/** Stores a report with a copy of its target. A retried request returns the report that it already created. */
export async function submitReport(dependencies, submission) {
  const { pool } = dependencies;
  await consumeQuota(dependencies, QUOTAS.reports, submission.reporterId);
  const values = { ...submission, ...(await copyTarget(pool, submission)) };
  return (await findIdenticalOpenReport(pool, values)) ?? saveReport(dependencies, values);
}
