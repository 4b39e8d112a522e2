export type HealthServices = object;
