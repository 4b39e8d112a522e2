import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/lists/ListCard';
import { ListRow } from '../../components/lists/ListRow';
import { Row } from '../../components/Stack';
import { getLabFlag, LAB_FLAG_LABELS } from '../../domain/labs/labFlag';
import type { LabResult } from '../../domain/labs/labResult';
import {
  formatLabResult,
  formatLabValue,
  formatReferenceRange,
} from '../../domain/labs/labValueText';
import { hasMixedRanges, type MarkerSeries } from '../../domain/labs/markerSeries';
import { useFormatter } from '../../hooks/useFormatter';
import { FlagBadge } from './FlagBadge';

interface ResultRowProps {
  result: LabResult;
  fractionDigits: number;
  isRangeShown: boolean;
}

function ResultRow({ result, fractionDigits, isRangeShown }: ResultRowProps): ReactElement {
  const { navigate } = useNavigation();
  const formatter = useFormatter();
  const flag = getLabFlag(result);
  const range = isRangeShown ? formatReferenceRange(formatter, result) : null;
  return (
    <ListRow
      title={formatter.formatDate(result.localDate, 'medium')}
      subtitle={[result.labName, range && `Reference ${range}`].filter(Boolean).join(' · ')}
      trailing={
        <Row gap="md" justify="flex-end" isWrapping style={{ maxWidth: '62%', rowGap: 0 }}>
          {flag !== 'inRange' && flag !== 'noRange' && <FlagBadge flag={flag} />}
          <AppText variant="value">{formatLabValue(formatter, result, fractionDigits)}</AppText>
        </Row>
      }
      trailingLabel={`${formatLabResult(formatter, result, fractionDigits)}, ${LAB_FLAG_LABELS[flag]}`}
      onPress={() => navigate('LabPanelForm', { panelId: result.panelId })}
    />
  );
}

/** A row opens the form of its panel. */
export function SeriesResultsCard({ series }: { series: MarkerSeries }): ReactElement {
  const isRangeShown = hasMixedRanges(series);
  return (
    <ListCard label="Results">
      {series.results.map((result) => (
        <ResultRow
          key={result.id}
          result={result}
          fractionDigits={series.fractionDigits}
          isRangeShown={isRangeShown}
        />
      ))}
    </ListCard>
  );
}
