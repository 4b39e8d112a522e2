import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/lists/ListCard';
import { ListRow } from '../../components/lists/ListRow';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { describeSubscription } from '../../domain/premium/describeSubscription';
import { getPremiumStatus, hasPremium } from '../../domain/premium/entitlementCache';
import { toTimestamp } from '../../domain/time/timestamp';
import { useFormatter } from '../../hooks/useFormatter';
import { usePremiumState } from '../../hooks/usePremium';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme/useTheme';
import { useCheckout } from './useCheckout';
import { useUrlOpener } from './useUrlOpener';

export function SubscriptionSection(): ReactElement {
  const { navigate } = useNavigation();
  const { billing, clock } = useServices();
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const openUrl = useUrlOpener();
  const { activeAction, notice, restore } = useCheckout();
  const cache = usePremiumState((state) => state.cache);
  const isSignedIn = usePremiumState((state) => state.isSignedIn);
  const description = describeSubscription(cache, (at) =>
    formatDate(toTimestamp(at, clock.getTimeZone()).localDate, 'medium'),
  );

  return (
    <>
      <ListCard label="Subscription">
        <ListRow
          {...description}
          icon="sparkles"
          tone="premium"
          trailing={
            !hasPremium(cache) && (
              <Button label="Upgrade" isCompact onPress={() => navigate('Paywall')} />
            )
          }
        />
        {getPremiumStatus(cache) !== 'none' && (
          <ListRow
            icon="card"
            title="Manage subscription"
            subtitle="Change or cancel it in the store"
            trailing={<Icon name="open-outline" size={18} color="muted" />}
            onPress={() => openUrl(billing.managementUrl)}
          />
        )}
        <ListRow
          icon="refresh"
          title="Restore purchase"
          trailing={activeAction && <ActivityIndicator color={colors.accent} aria-hidden />}
          trailingLabel={activeAction ? 'Restoring' : undefined}
          onPress={restore}
        />
        {isSignedIn && (
          <ListRow icon="person" title="Account" onPress={() => navigate('Account')} />
        )}
      </ListCard>
      {notice && <Notice {...notice} />}
    </>
  );
}
