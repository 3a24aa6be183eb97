import { PALETTES } from '../constants/theme';
import { html } from './html';

/**
 * Returns an A4 HTML document for `sharePdf`. `style` and `body` are `html` templates. The body's
 * minimum width makes iOS, whose layout area is narrower, scale to the same 181 × 267 mm as Android.
 */
export function createPdfDocument({ language, title, style, body }) {
  return String(
    html`<!doctype html>
      <html lang="${language}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${title}</title>
          <style>
            @page {
              size: A4;
              margin: 14mm;
            }
            * {
              box-sizing: border-box;
              -webkit-print-color-adjust: exact;
              print-color-adjust: exact;
            }
            body {
              min-width: 181mm;
              margin: 0;
              -webkit-text-size-adjust: 100%;
              color: ${PALETTES.light.text};
              font-family: -apple-system, Roboto, 'Hiragino Sans', 'Noto Sans CJK JP', sans-serif;
              overflow-wrap: anywhere;
            }
          </style>
          ${style}
        </head>
        <body>
          ${body}
        </body>
      </html>`,
  );
}
