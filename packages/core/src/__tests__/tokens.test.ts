import tokens from '../tokens.json';

const SURFACES = ['background', 'surface', 'surfaceMuted', 'surfaceSelected'];
const TONES = ['warning', 'success', 'danger', 'info'];

const TEXT_PAIRS = [
  ...['textPrimary', 'textSecondary', ...TONES].flatMap((text) =>
    SURFACES.map((surface) => [text, surface]),
  ),
  ...TONES.flatMap((tone) => [
    [tone, `${tone}Background`],
    ['textPrimary', `${tone}Background`],
  ]),
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
];

const BORDER_PAIRS = [
  ['controlBorder', 'background'],
  ['controlBorder', 'surface'],
  ['controlBorder', 'surfaceMuted'],
  ['warningBorder', 'warningBackground'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(tokens.colors))('%s theme', (_, colors) => {
  it.each(TEXT_PAIRS)('gives %s text on %s a contrast of at least 4.5', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(BORDER_PAIRS)('gives %s on %s a contrast of at least 3', (border, background) => {
    expect(getContrastRatio(colors[border], colors[background])).toBeGreaterThanOrEqual(3);
  });
});
