import type { SiteRecency } from '../../../domain/doses/rotation';
import type { Tone } from '../../../theme/theme';

export const RECENCY_TONES: Record<SiteRecency, Tone> = {
  fresh: 'danger',
  recent: 'warning',
  rested: 'success',
  unused: 'muted',
};
