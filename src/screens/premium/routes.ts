export type PremiumRoutes = {
  Paywall: undefined;
};
