import { encode } from 'jpeg-js';
import { createRandom } from './random';

const WHITE = 0xffffff;
const SKIN = 0xfbd9bd;
const HAIR = 0x4a3429;

/** Noise at several scales survives a resize, as a real photo's detail does. */
const NOISE_CELL_SIZES = [3, 7, 17];

// A shape is `[color, x, y, radiusX, radiusY]`, an ellipse. The picture's center is (0, 0), and its
// shorter side is 100 long.

const transformShapes = (shapes, x, y, scale) =>
  shapes.map(([color, shapeX, shapeY, radiusX, radiusY = radiusX]) => [
    color, x + shapeX * scale, y + shapeY * scale, radiusX * scale, radiusY * scale,
  ]); // prettier-ignore

const mirrorShapes = (...shapes) =>
  shapes.flatMap(([color, x, ...rest]) => [-x, x].map((sideX) => [color, sideX, ...rest]));

// prettier-ignore
const drawChild = (clothes, isAsleep = false) => [
  [clothes, 0, 36, 23, 24],
  ...mirrorShapes([clothes, 22, 28, 10, 6.5], [SKIN, 31, 26, 5], [SKIN, 23, 1, 4.5]),
  [HAIR, 0, -4, 23.5, 21.5], [SKIN, 0, 1.5, 22.5, 19.5], [HAIR, -3, -17.5, 9, 4.5],
  ...mirrorShapes([0xf8b4a6, 13.5, 7, 4.2, 3], [HAIR, 8.5, 0, isAsleep ? 3.2 : 2, 2.4]),
  ...mirrorShapes(isAsleep ? [SKIN, 8.5, -1.1, 3.5, 2.4] : [WHITE, 8.9, -0.9, 0.6]),
  [0xd9604f, 0, 9, isAsleep ? 2.6 : 4.6, isAsleep ? 2 : 4.2], [SKIN, 0, 6.2, 6, 3],
];

// prettier-ignore
const BEAR = [
  ...mirrorShapes([0xb9835a, 13, -13, 6.5], [0xe8c9a4, 13, -13, 3.4]),
  [0xb9835a, 0, 28, 17, 19], [0xe8c9a4, 0, 30, 10, 12], [0xb9835a, 0, 0, 17, 15],
  [0xe8c9a4, 0, 5, 7, 5.5], [HAIR, 0, 3, 2.4, 1.7],
  ...mirrorShapes([HAIR, 7, -3, 1.6], [0xa6714a, 15, 43, 8, 6]),
];
// prettier-ignore
const DUCK = [
  [0xffd23f, 0, 10, 18, 12], [0xf28a30, -20, -5, 6, 2.6], [0xffd23f, -8, -6, 10],
  [HAIR, -11, -8, 1.4], [0xf5bd22, 4, 10, 9, 5],
];
const CLOUD = [[WHITE, 0, 0, 18, 6], [WHITE, -5, -5, 8], [WHITE, 5, -4, 6.5]]; // prettier-ignore

const drawBalloon = (color, x, y) => [
  [WHITE, x, y + 24, 0.25, 16],
  [color, x, y, 8.5, 10.5],
  [WHITE, x - 3, y - 4, 1.2, 2.2],
];

function scatterDots(color, radius, count) {
  return Array.from({ length: count }, (_, index) => [
    color, ((index * 53) % 139) - 69, ((index * index * 29) % 137) - 68, radius * (1 + (index % 3) / 2),
  ]); // prettier-ignore
}

// prettier-ignore
const SCENES = {
  blanket: { isPortrait: true, sky: [0xfde3e3, 0xf9c9cf], shapes: [
    ...scatterDots(0xfff3f0, 2, 60), ...transformShapes(drawChild(0xfffaf0), 0, -4, 1.25),
  ] },
  park: { sky: [0x9fd4f5, 0xeaf7fd], shapes: [
    [0xffe27a, 48, -33, 10], ...transformShapes(CLOUD, 14, -34, 0.8),
    [0xb5dd8b, 45, 52, 70, 34], [0x8a6243, -44, 14, 2.6, 22],
    [0xf9c4d4, -52, -10, 14], [0xf7b2c8, -36, -12, 14], [0xfbd3df, -44, -24, 14],
    [0x93cb6c, -35, 58, 80, 30], ...transformShapes(drawChild(0xf4a259), 8, 10, 0.8),
  ] },
  bath: { sky: [0xdff5f0, 0xb9e6ee], shapes: [
    ...scatterDots(0xf4fdff, 2.4, 34), ...transformShapes(drawChild(SKIN), -14, -4, 0.95),
    ...transformShapes(CLOUD, -14, -27, 0.6), [0x7cc6e6, 0, 58, 120, 34],
    ...transformShapes(CLOUD, -44, 30, 1), ...transformShapes(DUCK, 40, 18, 0.85),
  ] },
  night: { sky: [0x2b3170, 0x6a64b5], shapes: [
    ...scatterDots(0xfff3c4, 0.5, 70), [0xffe9a3, 46, -30, 10], [0xf3f1ff, -12, 12, 44, 22],
    ...transformShapes(drawChild(0xc5cbff, true), -12, 2, 0.85),
    ...transformShapes(BEAR, 30, 14, 0.6), [0x9aa5ee, 0, 60, 110, 34],
  ] },
  balloons: { isPortrait: true, sky: [0xfff4d9, 0xffe0b8], shapes: [
    ...scatterDots(0xffc98a, 0.8, 50), ...drawBalloon(0xf07f8f, -32, -36),
    ...drawBalloon(0x7fb8ef, 0, -48), ...drawBalloon(0x8fd0a0, 32, -34),
    ...transformShapes(drawChild(0x6f82e0), 0, 14, 1.05),
  ] },
  bear: { sky: [0xeef6df, 0xd9ecc3], shapes: [
    ...scatterDots(0xf9fdf0, 3, 30), [0xe9cfa8, 0, 62, 130, 30],
    ...transformShapes(drawChild(0xf2c14e), -22, -2, 0.9), ...transformShapes(BEAR, 32, 2, 0.9),
  ] },
};

function blendPixel(data, offset, color, opacity) {
  for (let channel = 0; channel < 3; channel += 1) {
    const value = (color >> (16 - 8 * channel)) & 0xff;
    data[offset + channel] += (value - data[offset + channel]) * opacity;
  }
}

function fillEllipse({ data, width, height }, [color, centerX, centerY, radiusX, radiusY]) {
  const [left, right] = [
    Math.max(0, centerX - radiusX - 1),
    Math.min(width, centerX + radiusX + 1),
  ];
  const [top, bottom] = [
    Math.max(0, centerY - radiusY - 1),
    Math.min(height, centerY + radiusY + 1),
  ];
  for (let y = Math.floor(top); y < bottom; y += 1) {
    for (let x = Math.floor(left); x < right; x += 1) {
      const distance = Math.sqrt(((x - centerX) / radiusX) ** 2 + ((y - centerY) / radiusY) ** 2);
      const coverage = (1 - distance) * Math.min(radiusX, radiusY) + 0.5;
      if (coverage > 0) {
        blendPixel(data, (y * width + x) * 4, color, Math.min(1, coverage));
      }
    }
  }
}

function addNoise({ data, width, height }, amplitude, cellSize) {
  const random = createRandom(cellSize);
  let offsets;
  for (let y = 0; y < height; y += 1) {
    if (y % cellSize === 0) {
      offsets = Array.from({ length: width / cellSize + 1 }, () =>
        random.pickInteger(-amplitude, amplitude),
      );
    }
    for (let index = 0; index < width * 4; index += 1) {
      data[y * width * 4 + index] += offsets[Math.floor(index / 4 / cellSize)];
    }
  }
}

/**
 * Draws a scene as a base64 JPEG whose longer side has `size` pixels. `noise` is the amplitude of
 * added grain, which makes the file as large as a camera's.
 */
export function drawMemoryPhoto(sceneName, { size = 800, noise = 0 } = {}) {
  const { isPortrait, sky, shapes } = SCENES[sceneName];
  const shortSide = size * 0.75;
  const [width, height] = isPortrait ? [shortSide, size] : [size, shortSide];
  const image = { width, height, data: new Uint8ClampedArray(width * height * 4) };
  for (let y = 0; y < height; y += 1) {
    const offset = y * width * 4;
    blendPixel(image.data, offset, sky[0], 1);
    blendPixel(image.data, offset, sky[1], y / height);
    Buffer.from(image.data.buffer, offset, width * 4).fill(
      Buffer.from(image.data.slice(offset, offset + 4)),
    );
  }
  transformShapes(shapes, width / 2, height / 2, shortSide / 100).forEach((shape) =>
    fillEllipse(image, shape),
  );
  if (noise > 0) {
    NOISE_CELL_SIZES.forEach((cellSize) => addNoise(image, noise, cellSize));
  }
  return encode(image, 80).data.toString('base64');
}
