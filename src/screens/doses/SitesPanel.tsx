import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListCard } from '../../components/lists/ListCard';
import { ListRow } from '../../components/lists/ListRow';
import { ModuleCard } from '../../components/ModuleCard';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Row, Stack } from '../../components/Stack';
import { getLastSiteUses } from '../../database/injectionsRepository';
import { describeSiteUse } from '../../domain/doses/describeSiteUse';
import { countDaysSinceUse, suggestSite } from '../../domain/doses/rotation';
import { getSiteSide, SITE_CODES, SITES, type BodySide } from '../../domain/doses/sites';
import { useFormatter } from '../../hooks/useFormatter';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import { useSetting } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useTime';
import { EstimatedLevelCard } from '../schedules/EstimatedLevelCard';
import { BodyMap, SIDE_OPTIONS } from './bodyMap/BodyMap';

export function SitesPanel(): ReactElement {
  const { navigate } = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const uses = useJournalQuery(getLastSiteUses);
  const disabledSites = useSetting('disabledSites');
  const suggestedSite = suggestSite(uses, disabledSites);
  const [chosenSide, setChosenSide] = useState<BodySide | null>(null);
  const side = chosenSide ?? getSiteSide(suggestedSite);
  return (
    <ScrollBody>
      <ModuleCard
        label="Rotation"
        icon="body"
        accessory={
          <View style={styles.sideControl}>
            <SegmentedControl
              label="Side of the body"
              options={SIDE_OPTIONS}
              value={side}
              onChange={setChosenSide}
            />
          </View>
        }
      >
        <BodyMap
          side={side}
          uses={uses}
          date={today}
          onSelect={(siteCode) => navigate('DoseForm', { siteCode })}
        />
      </ModuleCard>
      <Card>
        <Row gap="md">
          <Stack gap="none" isFlexible>
            <AppText variant="label" color="muted">
              Suggested next
            </AppText>
            <AppText variant="heading">
              {suggestedSite ? SITES[suggestedSite].label : 'No site'}
            </AppText>
            <AppText variant="caption" color="muted">
              {suggestedSite
                ? describeSiteUse(formatter, countDaysSinceUse(uses, suggestedSite, today))
                : 'Every site is switched off'}
            </AppText>
          </Stack>
          <Button
            label={suggestedSite ? 'Log here' : 'Log dose'}
            variant="primary"
            onPress={() => navigate('DoseForm', { siteCode: suggestedSite ?? undefined })}
          />
        </Row>
      </Card>
      <EstimatedLevelCard />
      <ListCard>
        <ListRow
          icon="options"
          title="Sites you use"
          subtitle={`${SITE_CODES.length - disabledSites.length} of ${SITE_CODES.length} in your rotation`}
          onPress={() => navigate('SiteSettings')}
        />
      </ListCard>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  sideControl: { minWidth: 136 },
});
