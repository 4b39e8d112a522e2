import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { DividedList } from '../../../components/lists/DividedList';
import { ListRow, type ListRowProps } from '../../../components/lists/ListRow';
import { SPACING } from '../../../theme/layout';

const FEATURES: ListRowProps[] = [
  { icon: 'camera', title: 'Meal scanner', subtitle: 'A photo becomes editable macros' },
  { icon: 'analytics', title: 'Insights', subtitle: 'Patterns across doses, sleep and mood' },
  { icon: 'chatbubbles', title: 'Assistant', subtitle: 'Plain answers to general questions' },
  {
    icon: 'document-text',
    title: 'Clinician report',
    subtitle: 'A PDF to bring to your appointment',
  },
];

export function FeatureList(): ReactElement {
  return (
    <Card tone="premium" style={{ paddingVertical: SPACING.xs }}>
      <DividedList>
        {FEATURES.map((feature) => (
          <ListRow key={feature.title} tone="premium" {...feature} />
        ))}
      </DividedList>
    </Card>
  );
}
