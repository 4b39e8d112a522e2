import { getPremiumStatus, type EntitlementCache } from './entitlementCache';

/** The entitlement does not say whether a subscription renews, so the text promises no renewal. */
export function describeSubscription(
  cache: EntitlementCache | null,
  formatInstant: (at: number) => string,
): { title: string; subtitle: string } {
  const periodEnd = cache?.entitlement.periodEnd ?? null;
  const endDate = periodEnd === null ? null : formatInstant(periodEnd);
  switch (getPremiumStatus(cache)) {
    case 'none':
      return { title: 'Free plan', subtitle: 'All logging is free, for as long as you like' };
    case 'trial':
      return { title: 'Premium trial', subtitle: `Free until ${endDate}` };
    case 'active':
      return { title: 'Premium', subtitle: `Paid until ${endDate}` };
    case 'expired':
      return { title: 'Premium has ended', subtitle: 'Everything that you logged is still here' };
    case 'unconfirmed':
      return { title: 'Premium is paused', subtitle: 'Go online to confirm your subscription' };
  }
}
