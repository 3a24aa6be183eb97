import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { PARENT_COLOURS } from '../../../functions/src/domain/parentColours';
import { PALETTES } from '../theme';

extend([a11yPlugin]);

const getContrast = (text, background) => colord(text).contrast(background);

const MIN_CONTRAST = 4.5;
const SURFACES = ['background', 'card', 'surface'];
const TONES = Object.keys(PALETTES.light)
  .filter((name) => name.endsWith('Tint'))
  .map((name) => name.replace('Tint', ''));

const TEXT_PAIRS = [
  ...['text', 'textMuted', ...TONES].flatMap((text) => SURFACES.map((surface) => [text, surface])),
  ...TONES.flatMap((tone) => ['text', 'textMuted', tone].map((text) => [text, `${tone}Tint`])),
  ['onPrimary', 'primary'],
  ['onPrimary', 'formerMember'],
  ['onGradient', 'gradientFrom'],
  ['onGradient', 'gradientTo'],
  ['onToast', 'toast'],
  ['toastAction', 'toast'],
];

describe.each(Object.entries(PALETTES))('the %s palette', (scheme, colors) => {
  test('every text pair has a contrast of at least 4.5', () => {
    const isWeak = ([text, background]) =>
      getContrast(colors[text], colors[background]) < MIN_CONTRAST;
    expect(TEXT_PAIRS.filter(isWeak)).toEqual([]);
  });

  test.each(PARENT_COLOURS)('an initial is legible on $name', (colour) => {
    expect(getContrast(colors.onPrimary, colour[scheme])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
