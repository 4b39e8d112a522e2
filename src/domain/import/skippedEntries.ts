import type { SkippedEntry } from './importTypes';

const MAX_QUOTED_LENGTH = 40;

/** Quotes the text of a cell for a message, on one line and truncated. */
export function quoteCell(text: string): string {
  const suffix = text.length > MAX_QUOTED_LENGTH ? '…' : '';
  return `“${text.slice(0, MAX_QUOTED_LENGTH).replace(/\s+/g, ' ')}${suffix}”`;
}

export function describeInvalidAmount(label: string, text: string, max: number): string {
  return `${label}: ${quoteCell(text)} is not a number from 0 to ${Math.floor(max)}.`;
}

/** Returns the entries of `results`, and appends its skipped entries to `skippedEntries`. */
export function collectEntries<Entry extends object>(
  results: (Entry | SkippedEntry)[],
  skippedEntries: SkippedEntry[],
): Entry[] {
  const entries: Entry[] = [];
  for (const result of results) {
    if ('reason' in result) skippedEntries.push(result);
    else entries.push(result);
  }
  return entries;
}

export function sortByLine(skippedEntries: SkippedEntry[]): SkippedEntry[] {
  return [...skippedEntries].sort((first, second) => first.lineNumber - second.lineNumber);
}
