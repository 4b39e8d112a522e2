import type { IconName } from '../../components/Icon';
import type { OccurrenceStatus } from '../../domain/schedules/occurrences';
import type { Tone } from '../../theme/theme';

export const STATUS_STYLES: Record<
  OccurrenceStatus,
  { label: string; tone: Tone; icon: IconName }
> = {
  upcoming: { label: 'Upcoming', tone: 'muted', icon: 'calendar' },
  due: { label: 'Due', tone: 'water', icon: 'time' },
  overdue: { label: 'Overdue', tone: 'warning', icon: 'alert-circle' },
  taken: { label: 'Taken', tone: 'accent', icon: 'checkmark' },
  skipped: { label: 'Skipped', tone: 'muted', icon: 'remove' },
};
