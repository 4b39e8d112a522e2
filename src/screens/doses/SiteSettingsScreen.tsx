import type { ReactElement } from 'react';
import { ListCard } from '../../components/lists/ListCard';
import { SwitchRow } from '../../components/lists/SwitchRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { getLastSiteUses } from '../../database/injectionsRepository';
import { describeSiteUse } from '../../domain/doses/describeSiteUse';
import { countDaysSinceUse } from '../../domain/doses/rotation';
import { listSites, SITES, type SiteCode } from '../../domain/doses/sites';
import { useFormatter } from '../../hooks/useFormatter';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useTime';
import { SIDE_OPTIONS } from './bodyMap/BodyMap';

export function SiteSettingsScreen(): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const uses = useJournalQuery(getLastSiteUses);
  const disabledSites = useSetting('disabledSites');
  const updateSettings = useUpdateSettings();

  function setSiteEnabled(code: SiteCode, isEnabled: boolean): void {
    const otherSites = disabledSites.filter((disabledSite) => disabledSite !== code);
    void updateSettings({ disabledSites: isEnabled ? otherSites : [...otherSites, code] });
  }

  return (
    <Screen title="Sites you use">
      <Notice message="A site that is switched off is never suggested. Its history stays." />
      {SIDE_OPTIONS.map(({ value: side, label }) => (
        <ListCard key={side} label={label}>
          {listSites(side).map((code) => (
            <SwitchRow
              key={code}
              title={SITES[code].label}
              subtitle={describeSiteUse(formatter, countDaysSinceUse(uses, code, today))}
              value={!disabledSites.includes(code)}
              onChange={(isEnabled) => setSiteEnabled(code, isEnabled)}
            />
          ))}
        </ListCard>
      ))}
    </Screen>
  );
}
