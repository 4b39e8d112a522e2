import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { TextField } from '../../components/forms/TextField';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import { BLANK_MARKER, previewLabFlag } from '../../domain/labs/labPanelForm';
import type { LabResult } from '../../domain/labs/labResult';
import { cycleComparator } from '../../domain/labs/labValueText';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/layout';
import { FlagBadge } from './FlagBadge';
import { MarkerNameField } from './MarkerNameField';
import { useMarkerPrefill, type LabPanelForm } from './useMarkerPrefill';

/** A result or a limit can be negative, and the iOS decimal pad has no minus key. */
const SIGNED_NUMBER_PROPS = {
  isNumeric: true,
  isFlexible: true,
  inputMode: undefined,
  autoCorrect: false,
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
} as const;

interface MarkerFieldsCardProps {
  form: LabPanelForm;
  index: number;
  latestResults: LabResult[];
  /** Absent for the panel's only marker. */
  onRemove?(): void;
}

export function MarkerFieldsCard(props: MarkerFieldsCardProps): ReactElement {
  const { form, index, latestResults, onRemove } = props;
  const { control } = form;
  const formatter = useFormatter();
  const path = `markers.${index}` as const;
  // A removed card renders once more, after its values are gone.
  const fields = useWatch({ control, name: path }) ?? BLANK_MARKER;
  const { source, prefillDetails } = useMarkerPrefill(form, index, fields, latestResults);
  const flag = previewLabFlag(fields, formatter.locale.decimalSeparator);
  const title = `Marker ${index + 1}`;

  // Limits in the wrong order are reported on the upper one, but either can correct them.
  useEffect(() => {
    if (form.getFieldState(`${path}.refHigh`).invalid) void form.trigger(`${path}.refHigh`);
  }, [form, path, fields.refLow]);

  return (
    <Card>
      <Row style={styles.header}>
        <AppText variant="label" color="muted" role="heading" style={styles.title}>
          {title}
        </AppText>
        {flag !== 'noRange' && <FlagBadge flag={flag} />}
        {onRemove && (
          <View style={styles.remove}>
            <IconButton
              icon="close"
              label={`Remove ${title}`}
              tone="muted"
              isPlain
              onPress={onRemove}
            />
          </View>
        )}
      </Row>
      <MarkerNameField
        form={form}
        index={index}
        ownNames={latestResults.map(({ name }) => name)}
        onChange={prefillDetails}
      />
      <Row align="flex-start">
        <TextField
          control={control}
          name={`${path}.value`}
          label="Result"
          {...SIGNED_NUMBER_PROPS}
        />
        <View style={styles.comparator}>
          <IconButton
            icon="code"
            label="Switch between exact, less than and greater than"
            onPress={() =>
              form.setValue(`${path}.value`, cycleComparator(fields.value), { shouldDirty: true })
            }
          />
        </View>
        <TextField
          control={control}
          name={`${path}.unit`}
          label="Unit"
          placeholder="Optional"
          autoCapitalize="none"
          autoCorrect={false}
          isFlexible
        />
      </Row>
      <Row align="flex-start">
        <TextField
          control={control}
          name={`${path}.refLow`}
          label="Lower limit"
          placeholder="Optional"
          {...SIGNED_NUMBER_PROPS}
        />
        <TextField
          control={control}
          name={`${path}.refHigh`}
          label="Upper limit"
          placeholder="Optional"
          {...SIGNED_NUMBER_PROPS}
        />
      </Row>
      {source && (
        <AppText variant="caption" color="muted">
          Unit and limits are from {formatter.formatDate(source.localDate, 'medium')}. Check them
          against this report.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 24 },
  title: { flex: 1 },
  remove: { margin: -10, marginLeft: 0 },
  comparator: { paddingTop: SPACING.xl },
});
