import type { IconName } from '../../../components/Icon';
import type { ProductForm } from '../../../domain/doses/doseUnits';

export const FORM_ICONS: Record<ProductForm, IconName> = {
  vial: 'flask',
  pen: 'pencil',
  capsule: 'medical',
  other: 'cube',
};
