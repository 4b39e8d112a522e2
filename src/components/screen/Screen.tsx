import type { ReactElement } from 'react';
import { FixedScreen, type ScreenProps } from './FixedScreen';
import { ScrollBody } from './ScrollBody';

/** A header above a scrolling column of cards. */
export function Screen({ children, ...props }: ScreenProps): ReactElement {
  return (
    <FixedScreen {...props}>
      <ScrollBody>{children}</ScrollBody>
    </FixedScreen>
  );
}
