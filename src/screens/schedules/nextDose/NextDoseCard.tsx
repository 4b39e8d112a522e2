import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { ModuleCard } from '../../../components/ModuleCard';
import { Row } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { ValueText } from '../../../components/ValueText';
import { getNextDoses } from '../../../database/nextDoseRepository';
import { formatDose, formatDoseParts } from '../../../domain/doses/formatDose';
import { needsSite } from '../../../domain/doses/product';
import { assignSites, listRotationOrder } from '../../../domain/doses/rotation';
import { describeOccurrenceTime } from '../../../domain/schedules/describeOccurrence';
import type { Occurrence } from '../../../domain/schedules/occurrences';
import { useFormatter } from '../../../hooks/useFormatter';
import { useJournalQuery } from '../../../hooks/useJournalQuery';
import { useSetting } from '../../../hooks/useSettings';
import { useCurrentMinute, useToday } from '../../../hooks/useTime';
import { useOpenDoseForm } from '../useOpenDoseForm';
import { DoseSummary } from './DoseSummary';
import { TodayRows } from './TodayRows';
import { FirstProductCard, UnscheduledCard } from './UnscheduledCards';
import { useDoseActions } from './useDoseActions';

function TimeBadge({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  switch (occurrence.status) {
    case 'due':
      return <Badge label={`Due today · ${formatter.formatTime(occurrence.localTime)}`} />;
    case 'overdue': {
      const day = formatter.formatDay(occurrence.localDate, today);
      return <Badge label={`Overdue · ${day}`} tone="warning" />;
    }
    default:
      return <Badge label={describeOccurrenceTime(occurrence, today, formatter)} tone="muted" />;
  }
}

export function NextDoseCard(): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const nextDoses = useJournalQuery(getNextDoses, useCurrentMinute());
  const { logOccurrence, skipOccurrence } = useDoseActions();
  const openDoseForm = useOpenDoseForm();
  const disabledSites = useSetting('disabledSites');
  const { products, due, closed, next: occurrence, siteUses } = nextDoses;
  if (products.length === 0) return <FirstProductCard />;
  if (occurrence === null) return <UnscheduledCard {...nextDoses} />;

  const { product } = occurrence;
  const [dueDose, ...otherDueDoses] = assignSites(due, listRotationOrder(siteUses, disabledSites));
  const nameAndDose = (
    <>
      <AppText variant="heading" numberOfLines={2}>
        {product.name}
      </AppText>
      <ValueText {...formatDoseParts(formatter, occurrence)} variant="valueHero" />
    </>
  );
  return (
    <ModuleCard
      label="Next dose"
      icon="time"
      accessory={<TimeBadge occurrence={occurrence} />}
      onPress={() => navigation.navigate('Schedules')}
    >
      <DoseSummary siteUses={siteUses} showsSites={needsSite(product)}>
        {dueDose === undefined ? (
          nameAndDose
        ) : (
          <Touchable
            aria-label={`${product.name}, ${formatDose(formatter, occurrence)}, open the dose form`}
            onPress={() => openDoseForm(occurrence)}
          >
            {nameAndDose}
          </Touchable>
        )}
      </DoseSummary>
      {dueDose === undefined ? (
        <Row justify="space-between" isWrapping>
          <AppText color="secondary">
            {closed.length > 0 ? 'All done for today' : 'Nothing is due today'}
          </AppText>
          <Button
            label="Log a dose"
            icon="add"
            isCompact
            onPress={() => navigation.navigate('DoseForm', {})}
          />
        </Row>
      ) : (
        <Row>
          <Button
            label="Log dose"
            icon="checkmark"
            variant="primary"
            isFlexible
            onPress={() => logOccurrence(dueDose)}
          />
          <Button
            label="Skip"
            style={{ minWidth: 76 }}
            onPress={() => skipOccurrence(occurrence)}
          />
        </Row>
      )}
      <TodayRows due={otherDueDoses} closed={closed} />
    </ModuleCard>
  );
}
