import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import type { FieldProps } from '../../../components/forms/fieldProps';
import { TextField } from '../../../components/forms/TextField';
import { Row } from '../../../components/Stack';
import type { VolumeUnit } from '../../../domain/units/units';
import { useFormatter } from '../../../hooks/useFormatter';

const PRESET_AMOUNTS: Record<VolumeUnit, number[]> = {
  ml: [150, 250, 330, 500, 750, 1000],
  oz: [8, 12, 16, 20, 24, 32],
};

/** An amount field in the user's unit, with the usual sizes of a glass or bottle. */
export function DrinkAmountCard<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactElement {
  const { formatNumber, volumeUnit } = useFormatter();
  const { field } = useController({ control: props.control, name: props.name });
  return (
    <Card tone="water">
      <TextField {...props} unit={volumeUnit} isNumeric selectTextOnFocus />
      <Row isWrapping>
        {PRESET_AMOUNTS[volumeUnit].map((amount) => (
          <View key={amount} style={styles.preset}>
            <Chip
              label={`${formatNumber(amount)} ${volumeUnit}`}
              isSelected={field.value === String(amount)}
              onPress={() => field.onChange(String(amount))}
            />
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  preset: { flexGrow: 1, minWidth: '30%' },
});
