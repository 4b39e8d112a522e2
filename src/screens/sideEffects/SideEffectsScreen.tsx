import type { ReactElement } from 'react';
import { FixedScreen } from '../../components/screen/FixedScreen';
import { SideEffectsPanel } from './SideEffectsPanel';

export function SideEffectsScreen(): ReactElement {
  return (
    <FixedScreen title="Side effects">
      <SideEffectsPanel />
    </FixedScreen>
  );
}
