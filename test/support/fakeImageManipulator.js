import { encode } from 'jpeg-js';
import { readJpegSize } from '../../src/utils/jpeg';

// A stand-in for expo-image-manipulator. It reads a URI of the form `image:<width>x<height>`, or a
// JPEG data URI, and rejects any other.

const PIXEL_JPEG = encode({ width: 1, height: 1, data: Buffer.alloc(4) }).data;
const FRAME_HEADER_OFFSET = PIXEL_JPEG.indexOf(Buffer.from([0xff, 0xc0]));

/** `bytesPerPixel` sets the size of the output, and `liveObjects` holds what was not released. */
export const fakeEncoder = { bytesPerPixel: 0.01, liveObjects: new Set() };

/** Returns a base64 JPEG header with the given dimensions, padded to `byteCount`. */
export function createFakeJpeg({ width, height, byteCount = 1000 }) {
  const bytes = Buffer.concat([PIXEL_JPEG], Math.max(byteCount, PIXEL_JPEG.length));
  bytes.writeUInt16BE(height, FRAME_HEADER_OFFSET + 5);
  bytes.writeUInt16BE(width, FRAME_HEADER_OFFSET + 7);
  return bytes.toString('base64');
}

function createSharedObject(members) {
  const object = { ...members, release: () => fakeEncoder.liveObjects.delete(object) };
  fakeEncoder.liveObjects.add(object);
  return object;
}

function readSize(source) {
  if (typeof source !== 'string') {
    return source;
  }
  const [, width, height] = source.match(/^image:(\d+)x(\d+)$/) ?? [];
  return width
    ? { width: Number(width), height: Number(height) }
    : readJpegSize(source.split(',')[1]);
}

function createImage({ width, height }) {
  const byteCount = Math.round(width * height * fakeEncoder.bytesPerPixel);
  const saveAsync = async () => ({
    uri: 'file:///cache/compressed.jpg',
    base64: createFakeJpeg({ width, height, byteCount }),
  });
  return createSharedObject({ width, height, saveAsync });
}

export const SaveFormat = { JPEG: 'jpeg' };

export const ImageManipulator = {
  manipulate(source) {
    let resizedWidth;
    const context = createSharedObject({
      resize({ width }) {
        resizedWidth = width;
        return context;
      },
      async renderAsync() {
        const size = readSize(source);
        const width = resizedWidth ?? size.width;
        return createImage({ width, height: Math.round((size.height * width) / size.width) });
      },
    });
    return context;
  },
};
