export type SecurityServices = object;
