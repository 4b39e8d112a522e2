function toChannels(hexColor: string): number[] {
  return [1, 3, 5].map((start) => parseInt(hexColor.slice(start, start + 2), 16));
}

function toHexByte(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

/** Both colors are `#rrggbb`. `weight` is the share of `color`, from 0 to 1. */
export function mixColors(color: string, baseColor: string, weight: number): string {
  const baseChannels = toChannels(baseColor);
  const channels = toChannels(color).map(
    (channel, index) => channel * weight + (baseChannels[index] ?? 0) * (1 - weight),
  );
  return `#${channels.map(toHexByte).join('')}`;
}

/** `color` is `#rrggbb`; `opacity` runs from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  return `${color}${toHexByte(opacity * 255)}`;
}
