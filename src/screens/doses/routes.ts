export type DosesRoutes = {
  Inventory: undefined;
  ProductForm: { productId?: string };
  DoseForm: {
    injectionId?: string;
    productId?: string;
    scheduleId?: string;
    scheduledFor?: string;
  };
};
