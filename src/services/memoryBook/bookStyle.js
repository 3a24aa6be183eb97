import { PALETTES } from '../../constants/theme';
import { html } from '../../utils/html';
import {
  BLOCK_GAP,
  CARD_PADDING,
  COLUMN_GAP,
  FOOTER_HEIGHT,
  PAGE_HEIGHT,
  PAGE_WIDTH,
  TEXT_STYLES,
} from '../../utils/memoryBookLayout';

const { background, border, brandLeaf, textMuted } = PALETTES.light;
const { short, long } = TEXT_STYLES;

// One rule a line keeps the sheet readable as a whole. It uses no shadow or tilted photo, which print
// engines rasterize or resample.
// prettier-ignore
export const BOOK_STYLE = html`<style>
  html { --serif: 'Iowan Old Style', Palatino, 'Noto Serif', 'Hiragino Mincho ProN', serif; }
  html:lang(ja) { --serif: 'Hiragino Mincho ProN', 'Noto Serif CJK JP', serif; }
  body { font-size: 3.1mm; line-height: 4.6mm; line-break: strict; }
  h1, h2, h3, p, figure { margin: 0; font-weight: normal; }
  h1, h2, h3, p, .value, .period, .dedication { font-family: var(--serif); }
  h2 { font-size: 11mm; line-height: 15mm; }
  p { white-space: pre-line; }
  .short, h1 { text-wrap: balance; word-break: auto-phrase; }
  .short { font-size: ${short.fontSize}mm; line-height: ${short.lineHeight}mm; }
  .long { font-size: ${long.fontSize}mm; line-height: ${long.lineHeight}mm; }
  .eyebrow { color: var(--tone); font-size: 3.6mm; font-weight: 600; letter-spacing: 0.06em; }
  .label { display: flex; align-items: center; gap: 1.5mm; color: var(--tone); font-weight: 600; }
  .detail, .byline, .notice, footer { color: ${textMuted}; }
  .notice { margin-top: 3mm; font-size: 2.8mm; }
  .name { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
  .definitions { position: absolute; width: 0; height: 0; }
  .icon { flex: none; width: 4.2mm; height: 4.2mm; fill: var(--tone); }
  .sprout { width: 9mm; height: 9mm; fill: var(--tone); }
  .small-leaf { fill: ${brandLeaf}; }
  .avatar { flex: none; width: 4.6mm; height: 4.6mm; border-radius: 50%; color: ${background}; }
  .avatar { font-size: 2.5mm; font-weight: 700; text-align: center; }

  .page { display: flex; flex-direction: column; margin: 0 auto; }
  .page { width: ${PAGE_WIDTH}mm; min-height: ${PAGE_HEIGHT}mm; }
  .page + .page { break-before: page; }
  .blocks { display: flex; flex: 1; flex-direction: column; gap: ${BLOCK_GAP}mm; }
  .block.photo { display: flex; flex-grow: 1; align-items: center; justify-content: center; }
  .block + .summary { margin-top: ${BLOCK_GAP}mm; }
  footer { display: flex; justify-content: space-between; align-items: end; gap: 8mm; }
  footer { height: ${FOOTER_HEIGHT}mm; font-size: 2.8mm; white-space: nowrap; }

  header { display: flex; align-items: end; gap: 8mm; padding-bottom: 3mm; }
  header { border-bottom: 0.4mm solid var(--tone); }
  .heading { flex: 1; }
  .measurement { text-align: right; white-space: nowrap; }
  .value { font-size: 5.4mm; line-height: 8mm; white-space: nowrap; }
  .change { min-height: 4.6mm; color: var(--tone); font-weight: 600; }
  .tiles { display: flex; gap: 3mm; margin-top: 5mm; }
  .tile { flex: 1; padding: 3.5mm; border-radius: 3.5mm; background: var(--tint); }
  .tile .value { margin-top: 1mm; }
  .tile .detail { font-size: 2.8mm; line-height: 4.2mm; }
  .workload { margin-top: 5mm; }
  .parents, .parent, .byline { display: flex; align-items: center; gap: 1.8mm; }
  .parents { gap: 6mm; white-space: nowrap; }
  .parents .title { flex: 1; color: ${textMuted}; }
  .parent { min-width: 0; }
  .bar { display: flex; gap: 0.8mm; margin-top: 2.2mm; }
  .bar span { height: 1.2mm; border-radius: 0.6mm; }

  .print { position: relative; flex: none; padding: 2mm; background: ${background}; }
  .print { border: 0.25mm solid ${border}; }
  .print img { display: block; }
  figure .print::before { content: ''; position: absolute; top: -2.5mm; left: calc(50% - 11mm); }
  figure .print::before { width: 22mm; height: 6mm; background: var(--tint); transform: rotate(3deg); }
  figure { display: flex; align-items: center; justify-content: center; gap: ${COLUMN_GAP}mm; }
  figure { width: 100%; padding-top: 3mm; break-inside: avoid; }
  figure p, .card p { margin: 1.5mm 0 2mm; }
  .beside figcaption { flex: 0 1 72mm; }
  .photo:nth-child(even of .photo) .beside { flex-direction: row-reverse; }
  .stacked { flex-direction: column; gap: 5mm; }
  .stacked .short { text-align: center; }
  .stacked figcaption { display: flex; flex-direction: column; align-items: center; }

  .cards { display: flex; gap: ${COLUMN_GAP}mm; }
  .card { display: flex; flex: 1; flex-direction: column; padding: ${CARD_PADDING}mm; }
  .card { border-radius: 3.5mm; background: var(--tint); }
  .card p { flex-grow: 1; }
  .card.quote { align-items: center; background: none; text-align: center; }
  .quote .label::before, .quote .label::after { content: ''; width: 24mm; margin: 0 2mm; }
  .quote .label::before, .quote .label::after { border-top: 0.25mm solid var(--tone); }
  .note { padding-block: 3.5mm; }
  .note p { margin-top: 0; }
  .thanks .cards { gap: 4mm; }
  .thanks + .thanks { margin-top: -3mm; }
  h3 { display: flex; align-items: center; gap: 2mm; margin-bottom: 3mm; }
  h3 { font-size: 4.6mm; line-height: 8mm; }

  .cover { padding: 6mm; border-radius: 5mm; background: var(--tint); text-align: center; }
  .border { display: flex; flex: 1; flex-direction: column; align-items: center; }
  .border { justify-content: space-evenly; padding: 0 8mm; }
  .border { border: 0.3mm solid var(--tone); border-radius: 2mm; }
  .cover .eyebrow { letter-spacing: 0.25em; text-transform: uppercase; }
  h1 { margin: 3mm 0; font-size: 21mm; line-height: 1.2; }
  h1.long-name { font-size: 10mm; }
  .period { font-size: 5mm; line-height: 7mm; }
  .cover .print { padding: 4mm; border: 0; }
  .emblem { padding: 26mm; border-radius: 50%; background: ${background}; }
  .emblem .sprout { display: block; width: 56mm; height: 56mm; }
  .dedication { color: ${textMuted}; font-size: 4mm; line-height: 7mm; }

  .closing { gap: 9mm; text-align: center; }
  .closing .tiles { flex-wrap: wrap; justify-content: center; }
  .closing .tile { flex: 0 0 58mm; padding: 5mm; }
  .closing .label { justify-content: center; }
  .closing .value { font-size: 8mm; line-height: 11mm; }
  .letter { padding: 9mm 12mm; border: 0.3mm solid var(--tone); border-radius: 2mm; text-align: left; }
  .letter { display: flex; flex: 1; flex-direction: column; }
  .rule { flex: 1; min-height: 7mm; border-bottom: 0.25mm solid ${border}; }
  .signature { margin-top: 6mm; text-align: right; }
  .colophon { display: flex; flex-direction: column; align-items: center; color: ${textMuted}; }
</style>`;
