import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { LoadingState } from '../../../components/LoadingState';
import { Notice } from '../../../components/Notice';
import { Backdrop } from '../../../components/screen/Backdrop';
import { Row, Stack } from '../../../components/Stack';
import { describeTerms, type OfferId } from '../../../domain/premium/offers';
import { addDays } from '../../../domain/time/localDate';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useTime';
import { SPACING } from '../../../theme/layout';
import { useCheckout } from '../useCheckout';
import { FeatureList } from './FeatureList';
import { OfferPicker } from './OfferPicker';
import { PaywallLinks } from './PaywallLinks';
import { StatusNotice } from './StatusNotice';
import { useOffers } from './useOffers';

/** Below this window height, the plans come first so that they show without scrolling. */
const SHORT_WINDOW_HEIGHT = 700;

export function Paywall(): ReactElement {
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const { formatDate } = useFormatter();
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const today = useToday();
  const { offers, reloadOffers } = useOffers();
  const { activeAction, notice, purchase, restore } = useCheckout();
  const [selectedId, setSelectedId] = useState<OfferId>('yearly');
  const offer = Array.isArray(offers)
    ? (offers.find(({ id }) => id === selectedId) ?? offers[0])
    : undefined;

  return (
    <Backdrop>
      <Row justify="space-between" style={styles.header}>
        <Badge label="Ampoule Premium" tone="premium" icon="sparkles" />
        <IconButton icon="close" label="Close" tone="muted" isPlain onPress={navigation.goBack} />
      </Row>
      <ScrollView contentContainerStyle={styles.content}>
        <Stack gap="sm">
          <AppText
            variant="title"
            role="heading"
            style={isShortWindow ? styles.shortTitle : styles.title}
          >
            See what your journal is telling you
          </AppText>
          <AppText color="secondary">Logging stays free, and stays on your phone.</AppText>
        </Stack>
        <StatusNotice />
        {!isShortWindow && <FeatureList />}
        {Array.isArray(offers) && (
          <OfferPicker offers={offers} selectedId={offer?.id} onSelect={setSelectedId} />
        )}
        {isShortWindow && <FeatureList />}
      </ScrollView>
      <Stack gap="sm" style={[styles.footer, { paddingBottom: bottomInset + SPACING.xs }]}>
        {notice && <Notice {...notice} />}
        {offers === 'loading' && <LoadingState message="Getting prices from the store" />}
        {offers === 'failed' && (
          <Notice
            tone="warning"
            message="The store’s prices could not be loaded. Check your connection."
            action={{ label: 'Retry', onPress: reloadOffers }}
          />
        )}
        {offer && (
          <>
            <Button
              variant="primary"
              label={
                offer.trialDayCount ? `Start ${offer.trialDayCount}-day free trial` : 'Subscribe'
              }
              isBusy={activeAction === 'purchase'}
              isDisabled={activeAction === 'restore'}
              onPress={() => purchase(offer.id)}
            />
            <AppText variant="caption" color="secondary" maxFontSizeMultiplier={1.3} isCentered>
              {describeTerms(offer, (dayCount) => formatDate(addDays(today, dayCount), 'short'))}
            </AppText>
          </>
        )}
        <PaywallLinks activeAction={activeAction} onRestore={restore} />
      </Stack>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingTop: SPACING.sm },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
  title: { fontSize: 32, lineHeight: 38 },
  shortTitle: { fontSize: 24, lineHeight: 30 },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
