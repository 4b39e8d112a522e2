import { addEventListener, configure } from '@react-native-community/netinfo';
import { createStore } from 'zustand';
import type { Network } from '../../services/premium/premiumServices';

export function createNetwork(): Network {
  // The reachability test polls a Google server. Without it, only `isConnected` is meaningful.
  configure({ reachabilityShouldRun: () => false });
  const isOnlineStore = createStore(() => true);
  addEventListener(({ isConnected }) => isOnlineStore.setState(isConnected !== false));
  return { isOnline: isOnlineStore.getState, subscribe: isOnlineStore.subscribe };
}
