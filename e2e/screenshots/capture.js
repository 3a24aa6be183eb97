import { resolve } from 'node:path';
import { generateFamily } from '../../dev/seed/generateFamily';
import { writeFamilyWithoutTriggers } from '../../dev/seed/writeFamily';
import { TRANSLATIONS } from '../../src/i18n/translations';
import { toDateString, toInstant } from '../../src/utils/dates';
import { createFamilyIdentity } from '../../test/support/factories';
import { expect, test } from '../support/fixtures';
import { findLayoutProblems, setLargeText } from './pageAudit';

export const SCREENSHOT_DIRECTORY = resolve(__dirname, '../../build/screenshots');

const ALL_VARIANTS = [
  ...['en', 'ja'].flatMap((language) =>
    ['light', 'dark'].flatMap((colorScheme) =>
      [390, 320].map((width) => ({ language, colorScheme, width })),
    ),
  ),
  { language: 'en', colorScheme: 'light', width: 390, hasLargeText: true },
];
const HEIGHTS_BY_WIDTH = { 390: 844, 320: 640 };
const RENDER_DELAY_MS = 400;

const getVariantName = ({ language, colorScheme, width, hasLargeText }) =>
  hasLargeText ? 'large-text' : `${language}-${colorScheme}-${width}`;

/**
 * Runs `scenario` once for each language, theme and width, each a test titled
 * `<group> <language>-<theme>-<width>`, and once as `<group> large-text`. It gets:
 * - `openPhone` and `openHome`, as in end-to-end tests, set to the variant and to `now`
 * - `capture(page, name)`, and `translate(key)` for a text without placeholders
 * - `seedGeneratedFamily(options)`, `language`, and `now`, which is 13:05 yesterday
 */
export function defineScreenshots(group, scenario) {
  for (const variant of ALL_VARIANTS) {
    const { language, colorScheme, width } = variant;

    test(`${group} ${getVariantName(variant)}`, async ({ openPhone, openHome, browser }) => {
      const now = toInstant(`${toDateString(Date.now() - 86_400_000)}T13:05`);
      const viewport = { width, height: HEIGHTS_BY_WIDTH[width] };
      const phoneOptions = { now, locale: language, colorScheme, viewport, deviceScaleFactor: 2 };
      const applyVariant = (open) => (accountId, options) =>
        open(accountId, { ...phoneOptions, ...options });

      await scenario({
        browser,
        language,
        now,
        openPhone: applyVariant(openPhone),
        openHome: applyVariant(openHome),
        translate: (key) =>
          key.split('.').reduce((node, name) => node[name], TRANSLATIONS[language]),

        async seedGeneratedFamily(options) {
          const family = generateFamily({ ...createFamilyIdentity(), language, now, ...options });
          await writeFamilyWithoutTriggers(family);
          return family;
        },

        async capture(page, name) {
          await page.waitForTimeout(RENDER_DELAY_MS);
          const path = resolve(
            SCREENSHOT_DIRECTORY,
            getVariantName(variant),
            `${group}-${name}.png`,
          );
          await page.evaluate(setLargeText, Boolean(variant.hasLargeText));
          await page.screenshot({ path });
          expect.soft(await page.evaluate(findLayoutProblems), name).toEqual([]);
          await page.evaluate(setLargeText, false);
        },
      });
    });
  }
}
