import { readFile } from 'node:fs/promises';
import { MAX_IMAGE_PIXELS } from '@chairwell/common/limits.js';
import decodeHeic from 'heic-decode';
import sharp from 'sharp';

const JPEG_MARKER_BYTES = 2;
const MAX_ICC_CHUNK_BYTES = 65_519;

/** Tags `jpeg` with `iccProfile`. sharp's `withIccProfile` cannot, because it also converts the pixels. */
function attachIccProfile(jpeg, iccProfile) {
  // An APP2 marker, a placeholder for the segment length, the identifier, and "chunk 1 of 1".
  const header = Buffer.from('\xFF\xE2\0\0ICC_PROFILE\0\x01\x01', 'latin1');
  header.writeUInt16BE(header.length - JPEG_MARKER_BYTES + iccProfile.length, JPEG_MARKER_BYTES);
  return Buffer.concat([
    jpeg.subarray(0, JPEG_MARKER_BYTES),
    header,
    iccProfile,
    jpeg.subarray(JPEG_MARKER_BYTES),
  ]);
}

/** libheif decodes the missing tiles of a truncated file as black, so the top-level boxes are checked first. */
function assertBoxesComplete(bytes) {
  let offset = 0;
  let boxType;
  // Some phones append their own data after the image data box.
  while (boxType !== 'mdat' && offset < bytes.length) {
    const sizeField = bytes.readUInt32BE(offset);
    // A size of 1 means that a 64-bit size follows the type, and 0 that the box extends to the end.
    const boxSize = sizeField === 1 ? Number(bytes.readBigUInt64BE(offset + 8)) : sizeField;
    boxType = bytes.toString('latin1', offset + 4, offset + 8);
    offset = boxSize === 0 ? bytes.length : offset + boxSize;
  }
  if (offset > bytes.length) {
    throw new RangeError(`box "${boxType}" ends at byte ${offset} of a ${bytes.length}-byte file`);
  }
}

async function decodeFirstImage(bytes) {
  assertBoxesComplete(bytes);
  const images = await decodeHeic.all({ buffer: bytes });
  try {
    const [{ width, height, decode }] = images;
    // The caller checks only the primary image, which need not be the first.
    if (width * height > MAX_IMAGE_PIXELS) {
      throw new RangeError(`image of ${width} x ${height} exceeds ${MAX_IMAGE_PIXELS} pixels`);
    }
    return await decode();
  } finally {
    images.dispose();
  }
}

/** Keeps `iccProfile`, which is Display P3 for an iPhone photo, so that the caller can convert to sRGB. */
export default async function convertHeicToJpeg({ filePath, iccProfile }) {
  const { width, height, data } = await decodeFirstImage(await readFile(filePath));
  const jpeg = await sharp(data, { raw: { width, height, channels: 4 } })
    .flatten({ background: 'white' })
    .jpeg({ quality: 95, optimiseCoding: false })
    .toBuffer();
  return iccProfile && iccProfile.length <= MAX_ICC_CHUNK_BYTES ? attachIccProfile(jpeg, iccProfile) : jpeg;
}
