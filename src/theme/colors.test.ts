import { DARK_COLORS, LIGHT_COLORS } from './colors';

function parseColor(color) {
  if (color.startsWith('#'))
    return [
      ...color
        .slice(1)
        .match(/../g)
        .map((hex) => parseInt(hex, 16)),
      1,
    ];
  return color.match(/[\d.]+/g).map(Number);
}

/** `layers` are listed from the bottom up. */
function getLuminance(...layers) {
  const channels = layers
    .map(parseColor)
    .reduce((below, above) => below.map((value, index) => value + (above[index] - value) * above[3]));
  const [red, green, blue] = channels.map((value) =>
    value / 255 <= 0.04045 ? value / 255 / 12.92 : ((value / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground, ...backgroundLayers) {
  const luminances = [getLuminance(foreground), getLuminance(...backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s colors', (_scheme, colors) => {
  const tones = Object.values(colors.tones);
  const textColors = [colors.text, colors.secondaryText, ...tones.map((tone) => tone.text)];
  const textPairs = [
    ...textColors.flatMap((text) =>
      [colors.background, colors.card, colors.field].map((surface) => [text, surface]),
    ),
    ...tones.flatMap((tone) =>
      [tone.text, colors.text, colors.secondaryText].map((text) => [text, tone.tint]),
    ),
    ...tones.map((tone) => [colors.onSolid, tone.solid]),
    [colors.onSolid, colors.toast],
    [colors.toastAction, colors.toast],
  ];

  test.each(textPairs)('text %s on %s meets WCAG AA', (text, surface) => {
    expect(getContrastRatio(text, surface)).toBeGreaterThanOrEqual(4.5);
  });

  test('text on a header button meets WCAG AA', () => {
    expect(getContrastRatio(colors.onSolid, colors.header, colors.solidOverlay)).toBeGreaterThanOrEqual(4.5);
  });

  test('an inactive control stands out from a card', () => {
    expect(getContrastRatio(colors.inactiveControl, colors.card)).toBeGreaterThanOrEqual(3);
  });
});
