import { COLORS } from './colors';

function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TONES = ['primary', 'success', 'warning', 'error', 'neutral'];
const TEXT_PAIRS = [
  ...['text', 'secondaryText', ...TONES].flatMap(color => [
    [color, 'background'],
    [color, 'card'],
  ]),
  ...TONES.map(tone => [tone, `${tone}Container`]),
  ['onPrimary', 'primary'],
  ['onPrimary', 'error'],
  ['onPrimarySecondary', 'primary'],
  ['onBadge', 'badge'],
];

test.each(Object.entries(COLORS))('%s text has a contrast of at least 5.3:1', (_name, colors) => {
  const failingPairs = TEXT_PAIRS.filter(
    ([foreground, background]) => getContrastRatio(colors[foreground], colors[background]) < 5.3,
  );
  expect(failingPairs).toEqual([]);
});
