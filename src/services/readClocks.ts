import type { ClockReading } from '../domain/time/clockReading';
import type { Clock } from './coreServices';

export function readClocks(clock: Clock): ClockReading {
  return { wallTime: clock.getTime(), monotonicTime: clock.getMonotonicTime() };
}
