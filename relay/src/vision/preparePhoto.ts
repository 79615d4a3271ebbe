import sharp, { type Sharp } from 'sharp';
import { MAX_PHOTO_SIDE_PIXELS } from '../../../src/protocol/scan';
import { RelayError } from '../RelayError';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const JPEG_QUALITY = 85;
/** The halves share 12% of the width, so even a sideways tile is whole in one of them. */
const HALF_WIDTH_FRACTION = 0.56;
const ENLARGED_HALF_BOUNDS = { width: 1344, height: MAX_PHOTO_SIDE_PIXELS };

// The cache would keep photos in memory after their requests.
sharp.cache(false);
// The three images of a photo already encode in parallel; more threads only add memory.
sharp.concurrency(2);

/** Upright JPEGs without the original's metadata. */
export interface PreparedPhoto {
  whole: Buffer;
  leftHalf: Buffer;
  rightHalf: Buffer;
}

/** Reads only the header, because a small file can decode to hundreds of megabytes. */
async function readValidatedSize(photo: Buffer): Promise<{ width: number; height: number }> {
  const metadata = await sharp(photo, { limitInputPixels: false }).metadata();
  const { width, height } = metadata.autoOrient;
  if (Math.max(width, height) > MAX_PHOTO_SIDE_PIXELS) {
    throw new RelayError(
      'payload_too_large',
      `the photo is ${width}x${height} px; expected at most ${MAX_PHOTO_SIDE_PIXELS} px per side`,
    );
  }
  return { width, height };
}

function decodePhoto(photo: Buffer): Sharp {
  return sharp(photo, { autoOrient: true, limitInputPixels: MAX_PHOTO_SIDE_PIXELS ** 2 });
}

function encodeJpeg(image: Sharp): Promise<Buffer> {
  // Optimised Huffman coding buffers the whole uncompressed image to save about 3% of the output.
  return image.jpeg({ quality: JPEG_QUALITY, optimiseCoding: false }).toBuffer();
}

async function renderImages(photo: Buffer): Promise<PreparedPhoto> {
  const { width, height } = await readValidatedSize(photo);
  const halfWidth = Math.round(width * HALF_WIDTH_FRACTION);
  const enlargeHalf = (left: number): Sharp =>
    decodePhoto(photo)
      .extract({ left, top: 0, width: halfWidth, height })
      // Enlarging adds no detail, and the default kernel takes about 50% more CPU time.
      .resize({ ...ENLARGED_HALF_BOUNDS, fit: 'inside', kernel: 'linear' });

  const [whole, leftHalf, rightHalf] = await Promise.all(
    [decodePhoto(photo), enlargeHalf(0), enlargeHalf(width - halfWidth)].map(encodeJpeg),
  );
  return { whole, leftHalf, rightHalf };
}

export async function preparePhoto(photo: Buffer): Promise<PreparedPhoto> {
  // Checked first, so that sharp's parsers for other formats never see a client's bytes.
  if (!photo.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new RelayError('unsupported_media_type', 'the body is not a JPEG');
  }
  try {
    return await renderImages(photo);
  } catch (error) {
    throw error instanceof RelayError
      ? error
      : new RelayError('unsupported_media_type', 'the JPEG cannot be decoded', { cause: error });
  }
}
