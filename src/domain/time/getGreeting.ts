import type { LocalTime } from './timestamp';

export function getGreeting(localTime: LocalTime): string {
  if (localTime >= '05:00' && localTime < '12:00') return 'Good morning';
  if (localTime >= '12:00' && localTime < '18:00') return 'Good afternoon';
  return 'Good evening';
}
