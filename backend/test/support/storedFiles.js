import { readdir } from 'node:fs/promises';

export async function countStoredFiles(backend) {
  const entries = await readdir(backend.mediaDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).length;
}
