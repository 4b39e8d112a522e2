export type SideEffectsRoutes = {
  SideEffects: undefined;
  SideEffectForm: { sideEffectId?: string };
  SideEffectPatterns: undefined;
};
