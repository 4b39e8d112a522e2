import type { StartReason } from '../services/startup/startApp';
import { createRequiredContext } from './createRequiredContext';

/** The function unmounts every screen, closes the journal and runs start-up again. */
export const [RestartAppContext, useRestartApp] =
  createRequiredContext<(reason: StartReason) => void>('RestartAppContext');
