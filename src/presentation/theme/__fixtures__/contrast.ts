function computeLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = Number.parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  }) as [number, number, number];
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio of two opaque `#RRGGBB` colours. */
export function computeContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [computeLuminance(firstColor), computeLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Composites a `#RRGGBBAA` colour over white, the worst background for light text. */
export function blendOverWhite(color: string) {
  const alpha = Number.parseInt(color.slice(7), 16) / 255;
  const channels = [1, 3, 5].map(
    (offset) => Number.parseInt(color.slice(offset, offset + 2), 16) * alpha + 255 * (1 - alpha),
  );
  return `#${Buffer.from(channels).toString('hex')}`;
}
