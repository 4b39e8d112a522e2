import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ModuleCard } from '../../../components/ModuleCard';
import { Row, Stack } from '../../../components/Stack';
import type { NextDoses } from '../../../database/nextDoseRepository';
import { needsSite } from '../../../domain/doses/product';
import { SPACING } from '../../../theme/layout';
import { BodyThumbnail } from '../../doses/bodyMap/BodyThumbnail';
import { DoseSummary, FIGURE_HEIGHT } from './DoseSummary';
import { TodayRows } from './TodayRows';

const SAMPLE_MARKERS = (['abd_ul', 'thigh_l', 'thigh_r'] as const).map((siteCode) => ({
  siteCode,
  tone: null,
}));

export function FirstProductCard(): ReactElement {
  const navigation = useNavigation();
  return (
    <ModuleCard label="Next dose" icon="time">
      <Row>
        <Stack gap="xs" isFlexible>
          <AppText variant="heading">Start with what you take</AppText>
          <AppText variant="caption" color="secondary">
            Add a product and Ampoule counts your stock, reminds you and rotates your sites.
          </AppText>
        </Stack>
        <BodyThumbnail markers={SAMPLE_MARKERS} height={FIGURE_HEIGHT} />
      </Row>
      <Button
        label="Add first product"
        icon="add"
        variant="primary"
        onPress={() => navigation.navigate('ProductForm', {})}
      />
    </ModuleCard>
  );
}

/** For products that have no schedule, or only schedules that are paused or have ended. */
export function UnscheduledCard({
  products,
  hasSchedules,
  closed,
  siteUses,
}: NextDoses): ReactElement {
  const navigation = useNavigation();
  const openSchedules = (): void => navigation.navigate('Schedules');
  return (
    <ModuleCard label="Next dose" icon="time" onPress={openSchedules}>
      <DoseSummary siteUses={siteUses} showsSites={products.some(needsSite)}>
        <Stack gap="xs" style={{ marginBottom: SPACING.sm }}>
          <AppText variant="heading">Nothing scheduled</AppText>
          <AppText variant="caption" color="secondary">
            {hasSchedules
              ? 'Your schedules are paused or have ended.'
              : 'Add a schedule to get reminders and log with one tap.'}
          </AppText>
        </Stack>
      </DoseSummary>
      <Row align="stretch">
        <Button
          label={hasSchedules ? 'Schedules' : 'Add schedule'}
          variant="primary"
          isFlexible
          onPress={hasSchedules ? openSchedules : () => navigation.navigate('ScheduleForm', {})}
        />
        <Button label="Log a dose" isCompact onPress={() => navigation.navigate('DoseForm', {})} />
      </Row>
      <TodayRows due={[]} closed={closed} />
    </ModuleCard>
  );
}
