import { PALETTES } from '../../constants/theme';
import { html } from '../../utils/html';

const colors = PALETTES.light;

/** Escapes every character, so that `text` cannot end a CSS string. */
function toCssStringContent(text) {
  return [...text].map((character) => `\\${character.codePointAt(0).toString(16)} `).join('');
}

/** Names the child on each sheet. A print engine without page margin boxes leaves it out. */
export function renderPageFooterStyle(childName) {
  return html`<style>
    @page {
      @bottom-center {
        content: '${toCssStringContent(childName)} · ' counter(page) ' / ' counter(pages);
        color: ${colors.textMuted};
        font: 8pt sans-serif;
      }
    }
  </style>`;
}

export const REPORT_STYLE = html`<style>
  body {
    font-size: 9.5pt;
    line-height: 1.45;
  }
  h1,
  h2,
  h3,
  p,
  dl,
  dd,
  figure {
    margin: 0;
  }
  header {
    display: flex;
    justify-content: space-between;
    align-items: baseline;
    margin-bottom: 8pt;
  }
  h1 {
    font-size: 20pt;
  }
  h2 {
    margin: 14pt 0 6pt;
    padding-bottom: 2pt;
    border-bottom: 1.5pt solid ${colors.primary};
    color: ${colors.primary};
    font-size: 13pt;
  }
  h3 {
    margin: 10pt 0 4pt;
    font-size: 10.5pt;
  }
  h3 small {
    margin-left: 6pt;
    color: ${colors.textMuted};
    font-size: 9pt;
    font-weight: normal;
  }
  dl {
    display: flex;
    flex-wrap: wrap;
    gap: 6pt 26pt;
    padding: 9pt 12pt;
    border-radius: 6pt;
    background: ${colors.card};
  }
  dt,
  .note {
    color: ${colors.textMuted};
    font-size: 8pt;
  }
  .note {
    margin-top: 4pt;
  }
  dd {
    font-size: 11pt;
    font-weight: 600;
  }
  .wide {
    width: 100%;
  }
  .warning {
    color: ${colors.danger};
  }
  .charts {
    display: flex;
  }
  figure {
    flex: 1;
  }
  figcaption {
    font-weight: 600;
  }
  svg {
    display: block;
    width: 100%;
  }
  table {
    width: 100%;
    margin-top: 5pt;
    border-collapse: collapse;
    table-layout: fixed;
    font-size: 9pt;
  }
  thead {
    display: table-header-group;
  }
  th,
  td {
    padding: 3pt 5pt;
    border-bottom: 0.75pt solid ${colors.border};
    text-align: left;
    vertical-align: top;
  }
  th {
    background: ${colors.primaryTint};
    font-size: 8pt;
  }
  td {
    white-space: pre-wrap;
  }
  tr,
  .unbroken {
    break-inside: avoid;
  }
  .unbroken + table {
    break-before: avoid;
  }
</style>`;
