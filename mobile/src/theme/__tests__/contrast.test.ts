import { darkTheme, lightTheme } from '../palettes';

const AA = 4.5;

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

/** Paints colours over one another, the bottom one first. */
function flatten(layers) {
  return layers.map(channels).reduce((below, [r, g, b, alpha = 1]) => {
    return [r, g, b].map((value, index) => value * alpha + below[index] * (1 - alpha));
  });
}

function luminance(layers) {
  const linear = (value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  const [r, g, b] = flatten(layers).map(linear);
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(text, ground) {
  const both = [luminance([text]), luminance(ground)];
  return (Math.max(...both) + 0.05) / (Math.min(...both) + 0.05);
}

const tooFaint = (texts, grounds) =>
  texts
    .flatMap((text) => grounds.map((ground) => ({ text, ground, ratio: contrast(text, ground) })))
    .filter(({ ratio }) => ratio < AA);

test('the measure agrees with the WCAG reference values', () => {
  expect(contrast('#000000', ['#ffffff'])).toBeCloseTo(21);
  expect(contrast('#767676', ['#ffffff'])).toBeCloseTo(4.54, 2);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colors, accents }) => {
  const surfaces = [colors.page, colors.sheet, colors.raised, ...colors.glows].flatMap((base) => [
    [base],
    [base, colors.field],
    [base, colors.panel, colors.sheen[0]],
  ]);

  test('every text colour reads on every surface', () => {
    const texts = [colors.text, colors.muted, ...Object.values(accents).map(({ text }) => text)];
    expect(tooFaint(texts, surfaces)).toEqual([]);
  });

  test.each(Object.entries(accents))('text reads on %s', (_accent, { solid, tint, text }) => {
    expect(tooFaint([text, colors.text, colors.muted], [[tint]])).toEqual([]);
    expect(tooFaint([colors.onSolid], [[solid]])).toEqual([]);
  });

  test('the main button reads at both ends of its gradient', () => {
    const ends = colors.gradient.map((end) => [end]);
    expect(tooFaint([colors.onGradient], ends)).toEqual([]);
  });
});
