import { useState, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Row, Stack } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { getLastSiteUses } from '../../../database/injectionsRepository';
import { describeRecentUse } from '../../../domain/doses/describeSiteUse';
import type { DoseFormOutput, DoseFormValues } from '../../../domain/doses/doseForm';
import { countDaysSinceUse, isRecentUse, suggestSite } from '../../../domain/doses/rotation';
import { SITES } from '../../../domain/doses/sites';
import { useFormatter } from '../../../hooks/useFormatter';
import { useJournalQuery } from '../../../hooks/useJournalQuery';
import { useSetting } from '../../../hooks/useSettings';
import { useToday } from '../../../hooks/useTime';
import { BodyThumbnail } from '../bodyMap/BodyThumbnail';
import { SiteSheet } from './SiteSheet';

interface SiteFieldProps {
  control: Control<DoseFormValues, unknown, DoseFormOutput>;
  injectionId: string;
}

export function SiteField({ control, injectionId }: SiteFieldProps): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { value: siteCode, onChange } = useController({ control, name: 'siteCode' }).field;
  const { at, localDate } = useWatch({ control, name: 'timestamp' });
  const uses = useJournalQuery(getLastSiteUses, { id: injectionId, at });
  const suggestedSite = suggestSite(uses, useSetting('disabledSites'));
  const daysSinceUse = siteCode && countDaysSinceUse(uses, siteCode, localDate);
  const siteLabel = siteCode ? SITES[siteCode].label : 'No site';
  const tone = isRecentUse(daysSinceUse) ? 'warning' : 'accent';
  const suggestion =
    suggestedSite && suggestedSite !== siteCode
      ? ` ${SITES[suggestedSite].label} is next in your rotation.`
      : '';

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <Card>
      <Touchable aria-label={`Site: ${siteLabel}`} onPress={openSheet}>
        <Row gap="lg">
          <BodyThumbnail markers={siteCode ? [{ siteCode, tone }] : []} height={100} />
          <Stack gap="xs" isFlexible>
            <AppText variant="captionStrong" color="secondary">
              Site
            </AppText>
            <AppText variant="heading">{siteLabel}</AppText>
            <AppText variant="bodyStrong" color="accent">
              Change site
            </AppText>
          </Stack>
        </Row>
      </Touchable>
      {isRecentUse(daysSinceUse) && (
        <Notice
          tone="warning"
          message={describeRecentUse(formatter, daysSinceUse, localDate === today) + suggestion}
        />
      )}
      {isSheetOpen && (
        <SiteSheet
          uses={uses}
          date={localDate}
          selectedSite={siteCode}
          onSelect={(code) => {
            onChange(code);
            setIsSheetOpen(false);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
