import { PALETTES } from '../../constants/theme';
import {
  CHART_FONT_SIZE,
  getPathAttributes,
  MARKER_STROKE_WIDTH,
} from '../../utils/healthChartLayout';
import { html } from '../../utils/html';

const colors = PALETTES.light;

/** The width of an A4 page inside its margins, in CSS pixels. */
export const PAGE_WIDTH = 686;

function renderPath(path) {
  const { d, fill, fillOpacity, stroke, strokeWidth, strokeDasharray } = getPathAttributes(
    path,
    colors,
  );
  return html`<path
    d="${d}"
    fill="${fill}"
    fill-opacity="${fillOpacity ?? 1}"
    stroke="${stroke}"
    stroke-width="${strokeWidth ?? 0}"
    stroke-dasharray="${strokeDasharray ?? 'none'}"
  />`;
}

function renderMarker({ x, y, radius, fill, stroke }) {
  return html`<circle
    cx="${x}"
    cy="${y}"
    r="${radius}"
    fill="${colors[fill]}"
    stroke="${colors[stroke]}"
  />`;
}

function renderLabel({ x, y, anchor, text }) {
  return html`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`;
}

/** Renders a chart (see healthChartLayout) as inline SVG. */
export function renderChart({ width, height, paths, markers, labels }, label) {
  return html`<svg role="img" aria-label="${label}" viewBox="0 0 ${width} ${height}">
    <g stroke-linejoin="round">${paths.map(renderPath)}</g>
    <g stroke-width="${MARKER_STROKE_WIDTH}">${markers.map(renderMarker)}</g>
    <g font-size="${CHART_FONT_SIZE}" fill="${colors.textMuted}">${labels.map(renderLabel)}</g>
  </svg>`;
}

/** `columns` are `{ title, width }` with a CSS width, and each row is an array of cell texts. */
export function renderTable(columns, rows) {
  const renderRow = (cells) =>
    html`<tr>
      ${cells.map((cell) => html`<td>${cell}</td>`)}
    </tr>`;

  return html`<table>
    <thead>
      <tr>
        ${columns.map(({ title, width = 'auto' }) => html`<th style="width: ${width}">${title}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}

export function renderNote(text) {
  return html`<p class="note">${text}</p>`;
}
