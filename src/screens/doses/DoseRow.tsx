import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/lists/ListRow';
import { SwipeRow } from '../../components/lists/SwipeRow';
import { ValueText } from '../../components/ValueText';
import type { InjectionWithProduct } from '../../database/injectionsRepository';
import { formatDose, formatDoseParts } from '../../domain/doses/formatDose';
import { SITES } from '../../domain/doses/sites';
import { useFormatter } from '../../hooks/useFormatter';
import { useJournal } from '../../hooks/useJournal';
import { createDoseDeletion } from './deletions';
import { FORM_ICONS } from './inventory/formIcons';

export function DoseRow({ injection }: { injection: InjectionWithProduct }): ReactElement {
  const { navigate } = useNavigation();
  const formatter = useFormatter();
  const journal = useJournal();
  const { id, product, localTime, siteCode, notes } = injection;
  const details = [formatter.formatTime(localTime), siteCode && SITES[siteCode].label];
  return (
    <SwipeRow deletion={createDoseDeletion(journal, formatter, injection, product)}>
      <ListRow
        icon={FORM_ICONS[product.form]}
        title={product.name}
        subtitle={[details.filter(Boolean).join(' · '), notes].filter(Boolean).join('\n')}
        trailing={<ValueText {...formatDoseParts(formatter, injection)} variant="value" />}
        trailingLabel={formatDose(formatter, injection)}
        onPress={() => navigate('DoseForm', { injectionId: id })}
      />
    </SwipeRow>
  );
}
