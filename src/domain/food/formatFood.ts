import type { Formatter } from '../format/formatter';
import type { Macros } from './nutrients';

/** `P 24 · C 31 · F 6`, without the macros that are null. A line cannot break inside a macro. */
export function formatMacros(formatter: Formatter, { proteinG, carbsG, fatG }: Macros): string {
  return Object.entries({ P: proteinG, C: carbsG, F: fatG })
    .flatMap(([letter, grams]) =>
      grams === null ? [] : `${letter}\u00a0${formatter.formatNumber(grams)}`,
    )
    .join(' · ');
}

/** `250 ml`, in the user's unit. */
export function formatDrink(formatter: Formatter, volumeMl: number): string {
  return `${formatter.formatVolume(volumeMl)} ${formatter.volumeUnit}`;
}
