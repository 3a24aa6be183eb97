const START_OF_IMAGE = 0xffd8;

/** The baseline, extended and progressive frame headers. */
const START_OF_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];

/** Decodes only the base64 groups that hold the two bytes at `offset`. NaN past the end. */
function readUint16(base64, offset) {
  const groupStart = Math.floor(offset / 3) * 4;
  const bytes = atob(base64.slice(groupStart, groupStart + 8));
  return bytes.charCodeAt(offset % 3) * 256 + bytes.charCodeAt((offset % 3) + 1);
}

/** Returns a JPEG's `{ width, height }` without decoding it. Throws if `base64` is no JPEG. */
export function readJpegSize(base64) {
  const read = (offset) => readUint16(base64, offset);
  if (read(0) === START_OF_IMAGE) {
    for (let offset = 2; read(offset) > 0xff00; offset += 2 + read(offset + 2)) {
      const size = { width: read(offset + 7), height: read(offset + 5) };
      if (START_OF_FRAME_MARKERS.includes(read(offset)) && size.width > 0 && size.height > 0) {
        return size;
      }
    }
  }
  throw new Error('base64 has no JPEG frame header.');
}

export function toJpegDataUri(base64) {
  return `data:image/jpeg;base64,${base64}`;
}
