export type LabsRoutes = {
  Bloodwork: undefined;
  LabPanelForm: { panelId?: string };
};
