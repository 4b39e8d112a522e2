import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Row, Stack } from '../../components/Stack';
import { MIN_TOUCH_SIZE } from '../../theme/layout';

interface HomeCardFooterProps {
  title: string;
  caption?: string;
  /** An `IconButton`. */
  children?: ReactNode;
}

/** Two short lines at the bottom of a half-width card, level with those of its neighbor. */
export function HomeCardFooter({ title, caption, children }: HomeCardFooterProps): ReactElement {
  return (
    <Row gap="none" style={{ marginTop: 'auto', minHeight: MIN_TOUCH_SIZE }}>
      <Stack gap="none" isFlexible accessible>
        <AppText variant="captionStrong">{title}</AppText>
        {caption ? (
          <AppText variant="small" color="muted">
            {caption}
          </AppText>
        ) : null}
      </Stack>
      {children}
    </Row>
  );
}
