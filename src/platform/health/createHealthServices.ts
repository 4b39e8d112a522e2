import { Platform } from 'react-native';
import type { HealthServices } from '../../services/health/healthServices';
import { healthConnectSource } from './healthConnectSource';
import { healthKitSource } from './healthKitSource';

export function createHealthServices(): HealthServices {
  return { healthSource: Platform.OS === 'ios' ? healthKitSource : healthConnectSource };
}
