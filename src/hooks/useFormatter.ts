import type { Formatter } from '../domain/format/formatter';
import { createRequiredContext } from './createRequiredContext';

export const [FormatterContext, useFormatter] =
  createRequiredContext<Formatter>('FormatterContext');
