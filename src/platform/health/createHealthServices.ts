import type { HealthServices } from '../../services/health/healthServices';

export function createHealthServices(): HealthServices {
  return {};
}
