import { useMemo, type ReactElement } from 'react';
import { FormScreen } from '../../../components/forms/FormScreen';
import type { ToastContent } from '../../../components/overlays/showToast';
import { isProductUnitInUse } from '../../../database/injectionsRepository';
import { findProduct, insertProduct, updateProduct } from '../../../database/productsRepository';
import type { ProductDetails } from '../../../domain/doses/product';
import { createProductFormSchema, getProductFormValues } from '../../../domain/doses/productForm';
import { useEditedRecord } from '../../../hooks/useEditedRecord';
import { useFormatter } from '../../../hooks/useFormatter';
import { useJournal } from '../../../hooks/useJournal';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useServices } from '../../../hooks/useServices';
import type { RouteProps } from '../../../navigation/routes';
import { createProductDeletion } from '../deletions';
import { OptionalProductFields } from './OptionalProductFields';
import { PackagingFields } from './PackagingFields';
import { StockFields } from './StockFields';

export function ProductFormScreen({ route }: RouteProps<'ProductForm'>): ReactElement {
  const journal = useJournal();
  const formatter = useFormatter();
  const { clock, generateId } = useServices();
  const product = useEditedRecord(findProduct, route.params.productId);
  const isUnitFixed = useEditedRecord(isProductUnitInUse, route.params.productId) ?? false;
  const schema = useMemo(() => createProductFormSchema(formatter), [formatter]);
  const form = useRecordForm(schema, getProductFormValues(formatter, product));

  function saveProduct(details: ProductDetails): ToastContent {
    journal.write((database) => {
      if (product) updateProduct(database, product, details);
      else insertProduct(database, { ...details, id: generateId(), createdAt: clock.getTime() });
    });
    return { message: 'Product saved' };
  }

  return (
    <FormScreen
      title={product ? 'Edit product' : 'Add product'}
      form={form}
      saveLabel="Save product"
      onSave={saveProduct}
      deletion={product && createProductDeletion(journal, clock, product)}
    >
      <PackagingFields form={form} isUnitFixed={isUnitFixed} />
      <StockFields control={form.control} />
      <OptionalProductFields control={form.control} />
    </FormScreen>
  );
}
