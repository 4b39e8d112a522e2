export type PremiumRoutes = {
  Paywall: undefined;
  Account: undefined;
};
