import type { ReactElement } from 'react';
import { SPACING } from '../theme/layout';
import { AppText } from './AppText';
import { Row } from './Stack';

interface ValueTextProps {
  value: string;
  /** The unit or a short qualifier, in small type after the number. */
  suffix?: string;
  variant?: 'valueHero' | 'valueLarge' | 'value';
}

export function ValueText({ value, suffix, variant = 'valueLarge' }: ValueTextProps): ReactElement {
  return (
    <Row gap="none" align="baseline" isWrapping accessible style={{ columnGap: SPACING.xs }}>
      <AppText variant={variant}>{value}</AppText>
      {suffix ? (
        <AppText variant="caption" color="secondary">
          {suffix}
        </AppText>
      ) : null}
    </Row>
  );
}
