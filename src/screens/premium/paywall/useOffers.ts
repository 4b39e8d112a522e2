import { useEffect, useState } from 'react';
import type { Offer } from '../../../domain/premium/offers';
import { useServices } from '../../../hooks/useServices';

type OffersState = Offer[] | 'loading' | 'failed';

export function useOffers(): { offers: OffersState; reloadOffers(): void } {
  const { billing } = useServices();
  const [offers, setOffers] = useState<OffersState>('loading');
  useEffect(() => {
    if (offers === 'loading') billing.getOffers().then(setOffers, () => setOffers('failed'));
  }, [billing, offers]);
  return { offers, reloadOffers: () => setOffers('loading') };
}
