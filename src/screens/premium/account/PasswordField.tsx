import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Field } from '../../../components/forms/Field';
import type { FieldProps } from '../../../components/forms/fieldProps';
import { Input } from '../../../components/forms/Input';
import { IconButton } from '../../../components/IconButton';
import { Row, Stack } from '../../../components/Stack';
import { MAX_PASSWORD_LENGTH } from '../../../domain/premium/credentials';

interface PasswordFieldProps<Values extends FieldValues> extends FieldProps<Values, Values> {
  /** Makes the password manager offer a new password instead of a saved one. */
  isNew?: boolean;
  onSubmit(): void;
}

export function PasswordField<Values extends FieldValues>({
  control,
  name,
  isNew = false,
  onSubmit,
  ...layout
}: PasswordFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isVisible, setIsVisible] = useState(false);
  return (
    <Field {...layout} error={error?.message}>
      <Row>
        <Stack isFlexible>
          <Input
            ref={ref}
            aria-label={layout.label}
            value={value}
            isInvalid={error !== undefined}
            secureTextEntry={!isVisible}
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete={isNew ? 'new-password' : 'current-password'}
            maxLength={MAX_PASSWORD_LENGTH}
            enterKeyHint="go"
            onChangeText={onChange}
            onBlur={onBlur}
            onSubmitEditing={onSubmit}
          />
        </Stack>
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
        />
      </Row>
    </Field>
  );
}
