import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { SHORT_DISCLAIMER } from '../../../domain/disclaimer';

export function ScannerDisclaimer(): ReactElement {
  return (
    <AppText variant="caption" color="secondary" isCentered>
      {`AI estimates can be wrong. ${SHORT_DISCLAIMER}`}
    </AppText>
  );
}
