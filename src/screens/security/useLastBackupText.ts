import { toTimestamp } from '../../domain/time/timestamp';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSettings';

/** `Last backup: 11 Jan 2027`, or that there is none. */
export function useLastBackupText(): string {
  const { clock } = useServices();
  const { formatDate } = useFormatter();
  const lastBackupAt = useSetting('lastBackupAt');
  if (lastBackupAt === null) return 'No backup yet';
  const { localDate } = toTimestamp(lastBackupAt, clock.getTimeZone());
  return `Last backup: ${formatDate(localDate, 'medium')}`;
}
