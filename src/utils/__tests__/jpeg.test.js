import fc from 'fast-check';
import { encode } from 'jpeg-js';
import { readJpegSize } from '../jpeg';

const encodeJpeg = (width, height, comments) =>
  encode({ width, height, comments, data: Buffer.alloc(width * height * 4) }).data;

test('readJpegSize finds the frame header after segments of any length', () => {
  const side = fc.integer({ min: 1, max: 24 });
  fc.assert(
    fc.property(side, side, fc.nat(300), (width, height, commentLength) => {
      const base64 = encodeJpeg(width, height, ['x'.repeat(commentLength)]).toString('base64');
      expect(readJpegSize(base64)).toEqual({ width, height });
    }),
  );
});

test.each([
  ['an empty string', ''],
  ['text', Buffer.from('not an image').toString('base64')],
  ['markup', '"><script>alert(1)</script>'],
  ['a truncated header', encodeJpeg(8, 8).subarray(0, 40).toString('base64')],
])('readJpegSize throws for %s', (_name, base64) => {
  expect(() => readJpegSize(base64)).toThrow();
});
