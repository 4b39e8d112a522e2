import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { formatMonthlyPrice, type Offer, type OfferId } from '../../../domain/premium/offers';
import { useFormatter } from '../../../hooks/useFormatter';
import { RADIUS, SPACING } from '../../../theme/layout';
import { createStylesHook } from '../../../theme/useTheme';

interface OfferPickerProps {
  offers: Offer[];
  selectedId: OfferId | undefined;
  onSelect(offerId: OfferId): void;
}

export function OfferPicker({ offers, selectedId, onSelect }: OfferPickerProps): ReactElement {
  const styles = useStyles();
  const { languageTag } = useFormatter().locale;
  return (
    <Row role="radiogroup" aria-label="Plan" gap="md" align="stretch">
      {offers.map((offer) => {
        const isSelected = offer.id === selectedId;
        const [title, detail] =
          offer.id === 'yearly'
            ? ['Yearly', `${formatMonthlyPrice(offer, languageTag)} a month`]
            : ['Monthly', 'Billed monthly'];
        return (
          <Touchable
            key={offer.id}
            role="radio"
            aria-label={`${title}, ${offer.displayPrice}, ${detail}`}
            aria-checked={isSelected}
            onPress={() => onSelect(offer.id)}
            style={[styles.offer, isSelected && styles.selected]}
          >
            <Row justify="space-between">
              <AppText variant="bodyStrong">{title}</AppText>
              {isSelected && <Icon name="checkmark-circle" color="accent" />}
            </Row>
            <AppText variant="valueLarge" numberOfLines={1} adjustsFontSizeToFit>
              {offer.displayPrice}
            </AppText>
            <AppText variant="caption" color="muted">
              {detail}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  offer: {
    flex: 1,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  selected: { borderColor: colors.accent },
}));
