export type LabsRoutes = {
  Bloodwork: undefined;
  LabMarker: { nameKey: string };
  LabPanel: { panelId: string };
  LabPanelForm: { panelId?: string };
};
