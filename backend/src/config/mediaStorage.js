import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';

export function createMediaStorage(config) {
  return new Disk(new FSDriver({ location: config.mediaDirectory, visibility: 'private' }));
}
