import { PALETTES } from '../../constants/theme';
import { html } from '../../utils/html';
import { toJpegDataUri } from '../../utils/jpeg';

/** Material Design Icons (Pictogrammers, Apache 2.0) as paths: a PDF cannot load the icon font. */
const ICON_PATHS = {
  'baby-bottle-outline':
    'M11.28 2.8L10.78 3.3C9.44 2.55 7.84 2.4 6.41 2.87L6.33 2.8C5.36 1.82 3.77 1.82 2.8 2.8S1.82 5.36 2.8 6.33L2.87 6.41C2.4 7.84 2.55 9.44 3.3 10.78L2.8 11.28C2.21 11.87 2.21 12.81 2.8 13.4L4.21 14.82C4.8 15.4 5.74 15.4 6.33 14.82L6.68 14.46L13.76 21.53C14.34 22.12 15.29 22.12 15.88 21.53L21.53 15.88C22.12 15.29 22.12 14.34 21.53 13.75L14.46 6.68L14.82 6.33C15.4 5.74 15.4 4.8 14.82 4.21L13.4 2.79C12.82 2.21 11.87 2.21 11.28 2.8M4.25 7.05C4.33 6.71 4.47 6.38 4.66 6.07L3.86 5.27C3.75 5.16 3.67 5.04 3.63 4.9C3.5 4.56 3.57 4.14 3.86 3.86S4.56 3.5 4.9 3.63C5.04 3.67 5.16 3.75 5.27 3.86L6.07 4.66C6.38 4.47 6.71 4.33 7.05 4.25C7.91 4 8.83 4.06 9.65 4.42L4.42 9.65C4.06 8.83 4 7.91 4.25 7.05M20.47 14.82L14.82 20.47L7.75 13.4L13.4 7.75L20.47 14.82M13.76 5.27L5.27 13.76L3.86 12.34L12.34 3.86L13.76 5.27M14.82 11.63L11.63 14.82L10.57 13.76L13.76 10.57L14.82 11.63M16.94 13.76L13.76 16.94L12.69 15.88L15.88 12.69L16.94 13.76Z',
  'bowl-mix-outline':
    'M15.6 12H2V15C2 18.9 5.1 22 9 22H15C18.9 22 22 18.9 22 15V12H15.6M20 15C20 17.8 17.8 20 15 20H9C6.2 20 4 17.8 4 15V14H20V15M16.2 11L20.3 4.4L22 5.5L18.6 11H16.2Z',
  'flag-variant':
    'M6,3A1,1 0 0,1 7,4V4.88C8.06,4.44 9.5,4 11,4C14,4 14,6 16,6C19,6 20,4 20,4V12C20,12 19,14 16,14C13,14 13,12 11,12C8,12 7,14 7,14V21H5V4A1,1 0 0,1 6,3Z',
  heart:
    'M12,21.35L10.55,20.03C5.4,15.36 2,12.27 2,8.5C2,5.41 4.42,3 7.5,3C9.24,3 10.91,3.81 12,5.08C13.09,3.81 14.76,3 16.5,3C19.58,3 22,5.41 22,8.5C22,12.27 18.6,15.36 13.45,20.03L12,21.35Z',
  'human-baby-changing-table':
    'M6.5 6.08C5.72 6.12 5 6.62 4.72 7.4L3 12.13V22H7V12.84L8.42 8.94L10.7 10H14V8H11.15L7.29 6.2C7.03 6.11 6.76 6.07 6.5 6.08M9 17H21V19H9M10 3.5A2 2 0 0 1 8 5.5A2 2 0 0 1 6 3.5A2 2 0 0 1 8 1.5A2 2 0 0 1 10 3.5M21 14.5A1.5 1.5 0 0 1 19.5 16A1.5 1.5 0 0 1 18 14.5A1.5 1.5 0 0 1 19.5 13A1.5 1.5 0 0 1 21 14.5M9 11V13H11V14C11 15.11 11.89 16 13 16H15C16.11 16 17 15.11 17 14V11H15V13H13V12A1 1 0 0 0 12 11Z',
  'message-text':
    'M20,2H4A2,2 0 0,0 2,4V22L6,18H20A2,2 0 0,0 22,16V4A2,2 0 0,0 20,2M6,9H18V11H6M14,14H6V12H14M18,8H6V6H18',
  'moon-waning-crescent': 'M2 12A10 10 0 0 0 15 21.54A10 10 0 0 1 15 2.46A10 10 0 0 0 2 12Z',
  'star-four-points': 'M12,1L9,9L1,12L9,15L12,23L15,15L23,12L15,9L12,1Z',
};

/** The paths of `renderIcon`, once for the whole book. */
export function renderIconDefinitions() {
  const paths = Object.entries(ICON_PATHS).map(
    ([name, path]) => html`<path id="${name}" d="${path}" />`,
  );
  return html`<svg class="definitions"><defs>${paths}</defs></svg>`;
}

export function renderIcon(name) {
  return html`<svg class="icon" viewBox="0 0 24 24"><use href="#${name}" /></svg>`;
}

/** The two-leaf mark. */
export function renderSprout() {
  return html`<svg class="sprout" viewBox="0 0 100 100">
    <path class="small-leaf" d="M47 55C20 55 4 42 4 17c27 0 43 13 43 38z" />
    <path d="M53 49C53 20 69 5 97 5c0 29-16 44-44 44z" />
    <rect x="46.5" y="50.5" width="7" height="46" rx="3.5" />
  </svg>`;
}

/** `size` is in millimetres. */
export function renderPhoto({ base64 }, { width, height }) {
  return html`<div class="print">
    <img alt="" style="width: ${width}mm; height: ${height}mm" src="${toJpegDataUri(base64)}" />
  </div>`;
}

/** A parent's initial on their color. `parent` is `{ name, color, isFormer }`. */
export function renderAvatar({ name, color, isFormer }) {
  const initial = isFormer ? '' : [...name][0].toUpperCase();
  return html`<span class="avatar" style="background: ${color}">${initial}</span>`;
}

/** Returns the CSS variables that color an element and its descendants with a theme tone. */
export function getToneStyle(tone) {
  return `--tone: ${PALETTES.light[tone]}; --tint: ${PALETTES.light[`${tone}Tint`]}`;
}

/** A tinted tile with an icon, a large `value` and lines of `details`. */
export function renderTile({ icon, tone, label, value, details = [] }) {
  return html`<div class="tile" style="${getToneStyle(tone)}">
    <div class="label">${renderIcon(icon)}${label}</div>
    <div class="value">${value}</div>
    ${details.filter(Boolean).map((detail) => html`<div class="detail">${detail}</div>`)}
  </div>`;
}
