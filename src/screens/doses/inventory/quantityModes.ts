import type { Option } from '../../../components/SegmentedControl';
import { FORM_NAMES, type Packaging } from '../../../domain/doses/product';
import { QUANTITY_MODES, type QuantityMode } from '../../../domain/doses/productForm';

type CountedProduct = Pick<Packaging, 'form' | 'unit'>;

/** `mg`, `vials`. */
export function getQuantityUnit({ form, unit }: CountedProduct, mode: QuantityMode): string {
  return mode === 'amount' ? unit : `${FORM_NAMES[form].container}s`;
}

export function listQuantityModeOptions(product: CountedProduct): Option<QuantityMode>[] {
  return QUANTITY_MODES.map((mode) => ({
    value: mode,
    label: `In ${getQuantityUnit(product, mode)}`,
  }));
}
