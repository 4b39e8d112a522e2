import { conditionsStore, ENTITLEMENT_STATUSES } from '../standIns/conditions';

export function readUrlParameter(name: string): string | null {
  return new URLSearchParams(window.location.search).get(name);
}

export function applyUrlConditions(): void {
  conditionsStore.setState({
    entitlement:
      ENTITLEMENT_STATUSES.find((status) => status === readUrlParameter('entitlement')) ?? null,
    isOffline: readUrlParameter('offline') !== null,
    isPermissionDenied: readUrlParameter('denied') !== null,
    isFailing: readUrlParameter('fail') !== null,
    delayMs: Number(readUrlParameter('delay')),
  });
}
