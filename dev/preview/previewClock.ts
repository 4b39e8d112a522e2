import { systemClock } from '../../src/platform/systemClock';
import type { Clock } from '../../src/services/coreServices';
import { readUrlParameter } from './urlParameters';

/** The system clock, or one that starts at the URL's `now` and runs in its `timeZone`. */
export function createPreviewClock(): Clock {
  const startTime = readUrlParameter('now');
  const offsetMs = startTime === null ? 0 : Date.parse(startTime) - Date.now();
  const timeZone = readUrlParameter('timeZone') ?? systemClock.getTimeZone();
  return { ...systemClock, getTime: () => Date.now() + offsetMs, getTimeZone: () => timeZone };
}
