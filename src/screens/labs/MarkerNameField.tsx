import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/forms/Field';
import { Input } from '../../components/forms/Input';
import { suggestMarkerNames } from '../../domain/labs/markerNames';
import { SPACING } from '../../theme/layout';
import type { LabPanelForm } from './useMarkerPrefill';

interface MarkerNameFieldProps {
  form: LabPanelForm;
  index: number;
  ownNames: string[];
  onChange(name: string): void;
}

/** A text field over chips that complete it. */
export function MarkerNameField(props: MarkerNameFieldProps): ReactElement {
  const { form, index, ownNames, onChange } = props;
  const {
    field: { ref, value, onChange: setName },
    fieldState: { error },
  } = useController({ control: form.control, name: `markers.${index}.name` });
  const [isCompleting, setIsCompleting] = useState(value === '');
  const markers = isCompleting ? form.getValues('markers') : [];
  const usedNames = markers.map(({ name }) => name);
  const suggestions = isCompleting ? suggestMarkerNames(value, ownNames, usedNames) : [];

  function changeName(name: string): void {
    setName(name);
    onChange(name);
  }

  return (
    <>
      <Field label="Name" error={error?.message}>
        <Input
          ref={ref}
          aria-label="Name"
          placeholder="As on the lab report"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          value={value}
          isInvalid={error !== undefined}
          onChangeText={(name) => {
            setIsCompleting(true);
            changeName(name);
          }}
          onSubmitEditing={() => {
            setIsCompleting(false);
            form.setFocus(`markers.${index}.value`);
          }}
        />
      </Field>
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.chips}
        >
          {suggestions.map((name) => (
            <Chip
              key={name}
              role="button"
              label={name}
              onPress={() => {
                setIsCompleting(false);
                changeName(name);
                form.setFocus(`markers.${index}.value`);
              }}
            />
          ))}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
