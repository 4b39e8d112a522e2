import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import type { IconName } from '../../components/Icon';
import { LAB_FLAG_LABELS, type LabFlag } from '../../domain/labs/labFlag';
import type { Tone } from '../../theme/theme';

export const FLAG_STYLES: Record<LabFlag, { tone: Tone; icon?: IconName }> = {
  high: { tone: 'danger', icon: 'arrow-up' },
  low: { tone: 'danger', icon: 'arrow-down' },
  inRange: { tone: 'success', icon: 'checkmark' },
  undetermined: { tone: 'muted', icon: 'help' },
  noRange: { tone: 'muted' },
};

export function FlagBadge({ flag }: { flag: LabFlag }): ReactElement {
  return <Badge label={LAB_FLAG_LABELS[flag]} {...FLAG_STYLES[flag]} />;
}
