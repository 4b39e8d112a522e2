export const PRODUCT_FORMS = ['vial', 'pen', 'capsule', 'other'] as const;
export const PRODUCT_UNITS = ['mg', 'mcg', 'IU', 'ml'] as const;
/** `units` are the marks of a U-100 syringe (0.01 ml each), never IU. */
export const DOSE_UNITS = [...PRODUCT_UNITS, 'units', 'capsules'] as const;

export type ProductForm = (typeof PRODUCT_FORMS)[number];
export type ProductUnit = (typeof PRODUCT_UNITS)[number];
export type DoseUnit = (typeof DOSE_UNITS)[number];
