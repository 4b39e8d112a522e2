import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

/** A form whose fields hold `Values` (mostly text) and whose `schema` parses them to `Output`. */
export function useRecordForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  initialValues: DefaultValues<Values>,
): UseFormReturn<Values, unknown, Output> {
  return useForm({ resolver: zodResolver(schema), defaultValues: initialValues });
}
