import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { MAX_PHOTO_BASE64_LENGTH, MAX_PHOTO_SIDE_PIXELS } from '../../constants/memories';
import { logError } from '../errorService';
import { getServices } from '../serviceRegistry';

const JPEG_QUALITY = 0.7;

/** A JPEG's size is roughly proportional to its area. The margin usually saves another attempt. */
const WIDTH_MARGIN = 0.92;

/** Removes a file that the picker or the manipulator left in the app's cache directory. */
export function removeTemporaryFile(uri) {
  return getServices().files.remove(uri).catch(logError);
}

/** Renders `context`, passes the image to `task`, and then frees both native objects. */
async function runWithImage(context, task) {
  let image;
  try {
    image = await context.renderAsync();
    return await task(image);
  } finally {
    image?.release();
    context.release();
  }
}

function estimateWidth(width, length, maxLength) {
  return width * Math.sqrt(maxLength / length) * WIDTH_MARGIN;
}

/** Encodes `source` at `width`, or narrower until its base64 has at most `maxLength` characters. */
async function encodeJpeg(source, width, maxLength) {
  const context = ImageManipulator.manipulate(source).resize({ width: Math.round(width) });
  const { uri, base64 } = await runWithImage(context, (image) =>
    image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true }),
  );
  await removeTemporaryFile(uri);
  return base64.length <= maxLength
    ? base64
    : encodeJpeg(source, estimateWidth(width, base64.length, maxLength), maxLength);
}

/**
 * Returns the image at `uri` as a base64 JPEG that fits a photo document. Even a small JPEG is
 * encoded again from its pixels, because that drops its location and other metadata.
 */
export function compressPickedImage(uri) {
  // The picker's own width and height can be 0, or ignore the EXIF orientation.
  return runWithImage(ImageManipulator.manipulate(uri), (image) => {
    const scale = Math.min(1, MAX_PHOTO_SIDE_PIXELS / Math.max(image.width, image.height));
    return encodeJpeg(image, image.width * scale, MAX_PHOTO_BASE64_LENGTH);
  });
}

/** Returns a stored photo's base64, scaled down if it is longer than `maxLength`. */
export async function shrinkPhoto({ uri, base64, width }, maxLength) {
  return base64.length <= maxLength
    ? base64
    : encodeJpeg(uri, estimateWidth(width, base64.length, maxLength), maxLength);
}
