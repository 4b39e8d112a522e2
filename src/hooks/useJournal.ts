import type { Journal } from '../database/journal';
import { createRequiredContext } from './createRequiredContext';

export const [JournalContext, useJournal] = createRequiredContext<Journal>('JournalContext');
