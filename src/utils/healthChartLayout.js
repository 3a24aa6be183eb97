// A chart is `{ width, height, paths, markers, labels }`, which the screen and the PDF both draw:
// - a path is `{ d, fill, fillOpacity, stroke, strokeWidth, strokeDasharray }`
// - a marker is `{ x, y, radius, fill, stroke }`
// - a label is `{ x, y, text, anchor }`
// Every `fill` and `stroke` is a key of the theme's palette.

export const CHART_FONT_SIZE = 11;
export const MARKER_STROKE_WIDTH = 2;

const MARGINS = { top: 24, right: 22, bottom: 22, left: 30 };
const LABEL_GAP = 6;
const LABEL_BASELINE_OFFSET = 4;
const Y_TICK_STEPS = [1, 2, 5, 10, 20];
const MAX_Y_INTERVAL_COUNT = 6;

/** Above this count the markers shrink, so that they do not hide the line. */
const MAX_LARGE_MARKER_COUNT = 24;

const roundCoordinate = (value) => Math.round(value * 10) / 10;

function createScale([domainStart, domainEnd], [rangeStart, rangeEnd]) {
  const factor = (rangeEnd - rangeStart) / (domainEnd - domainStart);
  return (value) => roundCoordinate(rangeStart + (value - domainStart) * factor);
}

/** Returns round values from `min` or below up to `max`. */
function listYTicks(min, max) {
  const step =
    Y_TICK_STEPS.find((size) => (max - min) / size <= MAX_Y_INTERVAL_COUNT) ?? Y_TICK_STEPS.at(-1);
  const firstIndex = Math.floor(min / step);
  const length = Math.floor(max / step) - firstIndex + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) * step);
}

export function toPathData(points) {
  return points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x} ${y}`).join('');
}

/** Returns a label that is vertically centered on `point`, on its 'left' or 'right' `side`. */
export function createSideLabel(point, side, text) {
  return {
    x: point.x + (side === 'left' ? -LABEL_GAP : LABEL_GAP),
    y: point.y + LABEL_BASELINE_OFFSET,
    anchor: side === 'left' ? 'end' : 'start',
    text: String(text),
  };
}

export function createMarkers(points, stroke) {
  const isDense = points.length > MAX_LARGE_MARKER_COUNT;
  const style = isDense ? { radius: 1.2, fill: stroke } : { radius: 3.5, fill: 'background' };
  return points.map((point) => ({ ...point, ...style, stroke }));
}

/**
 * Returns `{ toPoint, toAxisPoint, gridPath, axisLabels }`. The functions convert data values to
 * coordinates. `xTicks` are `{ value, text }`, `xGridValues` get a vertical line, and the y axis
 * encloses `yValues`.
 */
export function createChartFrame({
  width,
  height,
  xDomain,
  xTicks,
  xGridValues = [],
  yValues,
  yUnit,
}) {
  const [left, right] = [MARGINS.left, width - MARGINS.right];
  const bottom = height - MARGINS.bottom;
  const maxY = Math.max(...yValues);
  const yTicks = listYTicks(Math.min(...yValues), maxY);
  const scaleX = createScale(xDomain, [left, right]);
  const scaleY = createScale([yTicks[0], maxY], [bottom, MARGINS.top]);
  const gridLines = [
    ...yTicks.map((tick) => `M${left} ${scaleY(tick)}H${right}`),
    ...xGridValues.map((value) => `M${scaleX(value)} ${bottom}V${MARGINS.top}`),
  ];

  return {
    toPoint: (x, y) => ({ x: scaleX(x), y: scaleY(y) }),
    toAxisPoint: (x) => ({ x: scaleX(x), y: bottom }),
    gridPath: { d: gridLines.join(''), stroke: 'border', strokeWidth: 1 },
    axisLabels: [
      createSideLabel({ x: left, y: LABEL_GAP }, 'left', yUnit),
      ...yTicks.map((tick) => createSideLabel({ x: left, y: scaleY(tick) }, 'left', tick)),
      ...xTicks.map(({ value, text }) => ({
        x: scaleX(value),
        y: height - LABEL_BASELINE_OFFSET,
        anchor: 'middle',
        text,
      })),
    ],
  };
}

/** Returns the SVG attributes of a chart's path in the palette `colors`. */
export function getPathAttributes({ fill, stroke, ...attributes }, colors) {
  return { ...attributes, fill: colors[fill] ?? 'none', stroke: colors[stroke] ?? 'none' };
}
