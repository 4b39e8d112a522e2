import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../AppText';
import { Stack } from '../Stack';

interface FieldLayoutProps {
  label: string;
  hint?: string;
  error?: string;
  isFlexible?: boolean;
  children: ReactNode;
}

/** A label above a control, with its error or hint below. */
export function Field({
  label,
  hint,
  error,
  isFlexible,
  children,
}: FieldLayoutProps): ReactElement {
  return (
    <Stack gap="xs" isFlexible={isFlexible}>
      <AppText variant="captionStrong" color="secondary">
        {label}
      </AppText>
      {children}
      {error ? (
        <AppText variant="caption" color="danger" role="alert">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
    </Stack>
  );
}
