import { buffer as readStreamBytes } from 'node:stream/consumers';
import { PDF_MIME_TYPE } from '@chairwell/common/mediaRules.js';
import { collectAccountData } from '../models/accountExportModel.js';
import { createZipStream } from '../utils/createZipStream.js';
import { openMediaFile } from './mediaReadService.js';

function getArchivePath({ kind, id, mime }) {
  return `${kind}/${id}.${mime === PDF_MIME_TYPE ? 'pdf' : 'jpg'}`;
}

async function readMediaBytes(dependencies, mediaId) {
  const { stream } = await openMediaFile(dependencies, { mediaId });
  return readStreamBytes(stream);
}

/** Returns a ZIP stream with the account's rows in data.json, and each media item's file at its `path`. */
export async function createAccountArchive(dependencies, userId) {
  const accountData = await collectAccountData(dependencies.pool, userId);
  const media = accountData.media.map((item) => ({ ...item, path: getArchivePath(item) }));
  return createZipStream([
    { path: 'data.json', readBytes: () => Buffer.from(JSON.stringify({ ...accountData, media }, null, 2)) },
    ...media.map(({ id, path }) => ({ path, readBytes: () => readMediaBytes(dependencies, id) })),
  ]);
}
