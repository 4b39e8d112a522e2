import type { ReactElement } from 'react';
import { AppMark } from '../../components/AppMark';
import { Backdrop } from '../../components/screen/Backdrop';
import { Stack } from '../../components/Stack';

/** Stands in for the journal during a restart and in the app switcher. */
export function CoverScreen(): ReactElement {
  return (
    <Backdrop>
      <Stack isFlexible align="center" justify="center">
        <AppMark size={96} />
      </Stack>
    </Backdrop>
  );
}
