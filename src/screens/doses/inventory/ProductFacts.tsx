import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { ListCard } from '../../../components/lists/ListCard';
import { Row } from '../../../components/Stack';
import { formatHalfLife } from '../../../domain/doses/describeProduct';
import { formatDose, formatStock } from '../../../domain/doses/formatDose';
import { FORM_NAMES, type ProductDetails } from '../../../domain/doses/product';
import { getUseByDate } from '../../../domain/doses/stockStatus';
import type { Formatter } from '../../../domain/format/formatter';
import type { LocalDate } from '../../../domain/time/localDate';
import { useFormatter } from '../../../hooks/useFormatter';
import { SPACING } from '../../../theme/layout';

/** Returns a label and a value for each fact. A fact that the user left out has a null value. */
function listFacts(formatter: Formatter, product: ProductDetails): [string, string | null][] {
  const { strength, unit, volumeMl, reorderAt, useWithinDays, halfLifeHours } = product;
  const useByDate = getUseByDate(product);
  const formatDate = (date: LocalDate | null): string | null =>
    date && formatter.formatDate(date, 'medium');
  return [
    [
      `One ${FORM_NAMES[product.form].container}`,
      strength === null ? null : formatDose(formatter, { dose: strength, unit }),
    ],
    ['Liquid', volumeMl === null ? null : formatDose(formatter, { dose: volumeMl, unit: 'ml' })],
    ['Low-stock alert', reorderAt === null ? 'Off' : formatStock(formatter, reorderAt, product)],
    ['Expiry date', formatDate(product.expiresOn)],
    ['Opened', formatDate(product.openedOn)],
    ['Use within', useWithinDays === null ? null : formatter.formatCount(useWithinDays, 'day')],
    ['Use by', useByDate === product.expiresOn ? null : formatDate(useByDate)],
    ['Half-life', halfLifeHours === null ? null : formatHalfLife(formatter, halfLifeHours)],
  ];
}

export function ProductFacts({ product }: { product: ProductDetails }): ReactElement {
  const facts = listFacts(useFormatter(), product).filter(([, value]) => value !== null);
  return (
    <ListCard label="Details">
      {facts.map(([label, value]) => (
        <Row key={label} justify="space-between" accessible style={{ paddingVertical: SPACING.md }}>
          <AppText color="secondary">{label}</AppText>
          <AppText variant="bodyStrong">{value}</AppText>
        </Row>
      ))}
      {product.notes ? (
        <AppText color="secondary" style={{ paddingVertical: SPACING.md }}>
          {product.notes}
        </AppText>
      ) : null}
    </ListCard>
  );
}
