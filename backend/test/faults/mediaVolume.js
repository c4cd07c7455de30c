import { mkdir, mkdtemp, rename, rm, symlink } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

/** Returns a media `directory` behind a symbolic link, which points at /dev/null while it is unavailable. */
export async function createMediaVolume() {
  const rootDirectory = await mkdtemp(path.join(os.tmpdir(), 'chairwell-faults-'));
  const directory = path.join(rootDirectory, 'media');

  async function setAvailable(isAvailable) {
    await symlink(isAvailable ? 'volume' : '/dev/null', `${directory}.next`);
    // Renaming replaces the link atomically.
    await rename(`${directory}.next`, directory);
  }

  await mkdir(path.join(rootDirectory, 'volume'));
  await setAvailable(true);
  return { directory, setAvailable, remove: () => rm(rootDirectory, { recursive: true }) };
}
