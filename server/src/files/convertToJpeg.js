import sharp from 'sharp';
import {InvalidFileError} from './InvalidFileError.js';

/** Admits the full-resolution photos of 48 and 50 megapixel phone cameras. */
export const MAX_PIXEL_COUNT = 52_000_000;

// Each image is decoded once, so the operation cache would only retain memory.
sharp.cache(false);

function assertPixelCount({width, height}) {
  if (width * height > MAX_PIXEL_COUNT) {
    const message = `image must have at most ${MAX_PIXEL_COUNT} pixels, received ${width} x ${height}`;
    throw new InvalidFileError('image_too_large', message);
  }
}

/** sharp has no HEVC decoder. libheif applies the image's rotation itself. */
async function openHeic(bytes) {
  // Imported on demand, since the module instantiates its WebAssembly decoder when it loads.
  const {default: decodeHeic} = await import('heic-decode');
  const images = await decodeHeic.all({buffer: bytes});
  try {
    assertPixelCount(images[0]);
    const {data, width, height} = await images[0].decode();
    return sharp(data, {raw: {width, height, channels: 4}});
  } finally {
    images.dispose();
  }
}

async function openJpegOrPng(bytes) {
  // The default level, 'warning', rejects intact JPEGs from some phone cameras.
  const image = sharp(bytes, {failOn: 'error', limitInputPixels: false});
  assertPixelCount(await image.metadata());
  return image.autoOrient();
}

/**
 * Decodes an evidence image to an upright JPEG without metadata, with transparency rendered as white and neither edge
 * longer than `maxEdgePixels`. HEIC blocks the calling thread, so call this from a worker.
 * @throws {InvalidFileError} `image_damaged` or `image_too_large`.
 */
export async function convertToJpeg(bytes, {mimeType, maxEdgePixels, quality}) {
  try {
    const image = mimeType === 'image/heic' ? await openHeic(bytes) : await openJpegOrPng(bytes);
    return await image
      .resize(maxEdgePixels, maxEdgePixels, {fit: 'inside', withoutEnlargement: true})
      .flatten({background: 'white'})
      .jpeg({quality})
      .toBuffer();
  } catch (error) {
    throw error instanceof InvalidFileError
      ? error
      : new InvalidFileError('image_damaged', `file is not a readable ${mimeType} image: ${error.message}`);
  }
}
