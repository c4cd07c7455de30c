import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';

const S3_TIMEOUT_MS = 10_000;

async function createS3Driver({ endpoint, region, bucket, accessKeyId, secretAccessKey }) {
  // The AWS SDK is slow to load, so only a server that uses it imports it.
  const { S3Driver } = await import('flydrive/drivers/s3');
  return new S3Driver({
    endpoint,
    region,
    bucket,
    credentials: { accessKeyId, secretAccessKey },
    visibility: 'private',
    // Self-hosted stores commonly lack per-bucket host names, object ACLs and the SDK's default checksums.
    forcePathStyle: true,
    supportsACL: false,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: S3_TIMEOUT_MS, socketTimeout: S3_TIMEOUT_MS },
  });
}

export async function createMediaStorage({ s3, mediaDirectory }) {
  return new Disk(
    s3 ? await createS3Driver(s3) : new FSDriver({ location: mediaDirectory, visibility: 'private' }),
  );
}
