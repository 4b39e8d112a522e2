import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { Row, Stack } from '../../../components/Stack';
import {
  countDaysSinceUse,
  getSiteRecency,
  isRecentUse,
  suggestSite,
  type SiteUses,
} from '../../../domain/doses/rotation';
import { SITE_CODES, SITES, type SiteCode } from '../../../domain/doses/sites';
import type { Formatter } from '../../../domain/format/formatter';
import { countDaysBetween, type LocalDate } from '../../../domain/time/localDate';
import { useFormatter } from '../../../hooks/useFormatter';
import { useSetting } from '../../../hooks/useSettings';
import { useToday } from '../../../hooks/useTime';
import type { Tone } from '../../../theme/theme';
import { BodyThumbnail } from '../../doses/bodyMap/BodyThumbnail';
import { RECENCY_TONES } from '../../doses/bodyMap/recencyTones';

export const FIGURE_HEIGHT = 122;
const MAX_WEEKDAY_AGE_DAYS = 6;

interface DoseSummaryProps {
  siteUses: SiteUses;
  /** False for a capsule. */
  showsSites: boolean;
  /** The lines above the sites. */
  children: ReactNode;
}

function findLastSite(uses: SiteUses): { siteCode: SiteCode; localDate: LocalDate } | undefined {
  return SITE_CODES.flatMap((siteCode) => {
    const use = uses[siteCode];
    return use ? { siteCode, ...use } : [];
  }).sort((first, second) => second.at - first.at)[0];
}

/** `Yesterday`, then `Fri` within the week, then `3 Jan`. */
function formatRecentDay(date: LocalDate, today: LocalDate, formatter: Formatter): string {
  const ageDays = countDaysBetween(date, today);
  if (ageDays <= 1) return formatter.formatDay(date, today);
  return formatter.formatDate(date, ageDays <= MAX_WEEKDAY_AGE_DAYS ? 'weekday' : 'short');
}

/** Text beside a small figure that marks the next site and the last. */
export function DoseSummary({ siteUses, showsSites, children }: DoseSummaryProps): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const nextSite = suggestSite(siteUses, useSetting('disabledSites'));
  const lastSite = findLastSite(siteUses);
  const getRecencyTone = (siteCode: SiteCode): Tone =>
    RECENCY_TONES[getSiteRecency(countDaysSinceUse(siteUses, siteCode, today))];
  if (!showsSites) return <Stack gap="none">{children}</Stack>;
  return (
    <Row>
      <Stack gap="none" isFlexible>
        {children}
        {nextSite && (
          <AppText variant="caption" color="secondary">
            Next site <AppText variant="captionStrong">{SITES[nextSite].label}</AppText>
          </AppText>
        )}
        {nextSite && isRecentUse(countDaysSinceUse(siteUses, nextSite, today)) && (
          <AppText variant="caption" color="warning">
            Used in the last 7 days
          </AppText>
        )}
        {lastSite && (
          <AppText variant="caption" color="muted">
            Last: {SITES[lastSite.siteCode].label} ·{' '}
            {formatRecentDay(lastSite.localDate, today, formatter)}
          </AppText>
        )}
      </Stack>
      <BodyThumbnail
        height={FIGURE_HEIGHT}
        markers={[
          ...(nextSite ? [{ siteCode: nextSite, tone: 'accent' as const }] : []),
          ...(lastSite
            ? [{ siteCode: lastSite.siteCode, tone: getRecencyTone(lastSite.siteCode) }]
            : []),
        ]}
      />
    </Row>
  );
}
