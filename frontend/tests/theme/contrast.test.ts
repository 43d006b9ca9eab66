import { darkColors, emergencyColors, lightColors } from '../../src/theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

function parseChannel(hexColor: string, channelIndex: number) {
  return parseInt(hexColor.slice(1 + 2 * channelIndex, 3 + 2 * channelIndex), 16) / 255;
}

/** WCAG 2 relative luminance of an #RRGGBB colour. */
function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, channelIndex) => {
    const value = parseChannel(hexColor, channelIndex);
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrastRatio(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Composites an #RRGGBBAA `overlay` on an #RRGGBB `background`. */
function blendColors(overlay: string, background: string) {
  const alpha = parseChannel(overlay, 3);
  const bytes = [0, 1, 2].map((index) =>
    Math.round(
      255 * (alpha * parseChannel(overlay, index) + (1 - alpha) * parseChannel(background, index)),
    ),
  );
  return `#${Buffer.from(bytes).toString('hex')}`;
}

function findLowContrastPairs(
  foregrounds: string[],
  backgrounds: string[],
  minRatio = MIN_TEXT_CONTRAST,
) {
  return foregrounds.flatMap((foreground) =>
    backgrounds
      .filter((background) => !(getContrastRatio(foreground, background) >= minRatio))
      .map((background) => `${foreground} on ${background}`),
  );
}

test('the contrast check separates the greys on either side of 4.5', () => {
  expect(findLowContrastPairs(['#767676', '#777777'], ['#FFFFFF'])).toEqual(['#777777 on #FFFFFF']);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s scheme contrast', (_scheme, colors) => {
  const tones = Object.values(colors.tones);
  const surfaces = [colors.page, colors.card];
  const stageColors = Object.values(emergencyColors);

  test('text on the page, cards and tints', () => {
    const backgrounds = [...surfaces, ...tones.map(({ tint }) => tint)];
    expect(findLowContrastPairs([colors.text, colors.textSecondary], backgrounds)).toEqual([]);
  });

  test.each(Object.entries(colors.tones))(
    '%s text on the page, cards and its tint',
    (_name, tone) => {
      expect(findLowContrastPairs([tone.foreground], [...surfaces, tone.tint])).toEqual([]);
    },
  );

  test('text on fills and emergency colours', () => {
    const backgrounds = [...stageColors, ...tones.map(({ fill }) => fill)];
    expect(findLowContrastPairs([colors.onFill, colors.onFillSecondary], backgrounds)).toEqual([]);
  });

  test('text on translucent pills over emergency colours', () => {
    const backgrounds = stageColors.map((color) => blendColors(colors.onFillTint, color));
    expect(findLowContrastPairs([colors.onFill], backgrounds)).toEqual([]);
  });

  test('labels on map areas', () => {
    const { label, ground, lawn, road, building, carPark, water } = colors.map;
    expect(findLowContrastPairs([label], [ground, lawn, road, building, carPark, water])).toEqual(
      [],
    );
  });

  test('input outlines and switch tracks on the page and cards', () => {
    expect(findLowContrastPairs([colors.control], surfaces, MIN_CONTROL_CONTRAST)).toEqual([]);
  });
});
