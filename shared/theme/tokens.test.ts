import { darkColors, lightColors, type ColorName, type Tone } from './tokens';

type ColorPair = [foreground: ColorName, background: ColorName];

const MIN_TEXT_CONTRAST = 4.5;
const TONES: Tone[] = ['primary', 'selection', 'success', 'warning', 'error'];
const SURFACES: ColorName[] = ['background', 'surface', 'surfaceVariant'];
const CONTAINERS = TONES.map((tone) => `${tone}Container` as const);

function combineColors(foregrounds: ColorName[], backgrounds: ColorName[]): ColorPair[] {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): ColorPair => [foreground, background]),
  );
}

const TEXT_PAIRS: ColorPair[] = [
  ...combineColors(['onSurface', 'onSurfaceVariant', ...TONES], [...SURFACES, ...CONTAINERS]),
  ...combineColors(['onPrimary', 'onSelection'], TONES),
  ['onPrimaryVariant', 'primary'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, coefficient, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + coefficient * linear;
  }, 0);
}

function getContrast(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  it.each(TEXT_PAIRS)('has a contrast of at least 4.5 for %s on %s', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
