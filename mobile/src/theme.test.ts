import { textsIn } from './lang/texts';
import { palettes } from './theme';

function luminance(hex: string) {
  const [r, g, b] = hex.match(/\w\w/g).map(pair => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

const contrast = ([a, b]) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

test.each(Object.entries(palettes))('all text in the %s appearance reaches 4.5:1', (_, colors) => {
  const tones = Object.values(colors.tones);
  const grounds = [
    colors.screen,
    colors.result,
    colors.grouped,
    colors.card,
    colors.cardAlt,
    ...tones.map(({ soft }) => soft),
  ];
  const inks = [
    colors.text,
    colors.secondaryText,
    colors.primaryText,
    ...tones.map(({ text }) => text),
  ];
  const pairs = [
    ...grounds.flatMap(ground => inks.map(ink => [ink, ground])),
    [colors.onPrimary, colors.button],
    [colors.onPrimary, colors.danger],
  ];
  expect(pairs.filter(pair => contrast(pair) < 4.5)).toEqual([]);
});

test('each text has the same blanks in both languages', () => {
  const blanks = texts =>
    typeof texts === 'string'
      ? [...new Set(texts.match(/{{\w+}}/g))].filter(blank => blank !== '{{count}}').sort()
      : Object.fromEntries(Object.entries(texts).map(([key, value]) => [key, blanks(value)]));
  expect(blanks(textsIn('vi'))).toEqual(blanks(textsIn('en')));
});
