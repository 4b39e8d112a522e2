import type { IconName } from '../../../components/Icon';
import type { StockAlert } from '../../../domain/doses/stockStatus';
import type { Tone } from '../../../theme/theme';

interface AlertStyle {
  label: string;
  /** Follows the product's name in a sentence. */
  predicate: string;
  icon: IconName;
  tone: Tone;
}

export const ALERT_STYLES: Record<StockAlert, AlertStyle> = {
  expired: { label: 'Expired', predicate: 'has expired', icon: 'close-circle', tone: 'danger' },
  low: { label: 'Low', predicate: 'is running low', icon: 'alert-circle', tone: 'warning' },
  expiring: { label: 'Expiring', predicate: 'expires soon', icon: 'time', tone: 'warning' },
};
