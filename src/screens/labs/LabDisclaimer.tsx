import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';

export function LabDisclaimer(): ReactElement {
  return (
    <AppText variant="caption" color="secondary" isCentered>
      {'Ranges come from your lab report.\nAsk a qualified professional what a result means.'}
    </AppText>
  );
}
