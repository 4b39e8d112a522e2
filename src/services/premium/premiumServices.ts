export type PremiumServices = object;
