/** The red, green and blue channels, each from 0 to 1. */
type Rgb = [number, number, number];

function buildRgb(getChannel: (index: 0 | 1 | 2) => number): Rgb {
  return [getChannel(0), getChannel(1), getChannel(2)];
}

/** Parses `hexColor`, given as #rrggbb. */
export function parseColor(hexColor: string): Rgb {
  return buildRgb((index) => parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255);
}

/** Returns the colour of `foreground` at `opacity` over `background`. */
export function blendColors(foreground: string, background: string, opacity: number): Rgb {
  return buildRgb(
    (index) =>
      parseColor(foreground)[index] * opacity + parseColor(background)[index] * (1 - opacity),
  );
}

function toLinearChannel(channel: number): number {
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
}

function getLuminance(color: Rgb): number {
  const [red, green, blue] = buildRgb((index) => toLinearChannel(color[index]));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG 2 contrast ratio. */
export function getContrastRatio(firstColor: Rgb, secondColor: Rgb): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
