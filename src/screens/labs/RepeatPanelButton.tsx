import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { findLatestLabPanel } from '../../database/labsRepository';
import { isBlankMarker, toMarkerFields, type MarkerFields } from '../../domain/labs/labPanelForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useJournal } from '../../hooks/useJournal';
import type { LabPanelForm } from './useMarkerPrefill';

interface RepeatPanelButtonProps {
  form: LabPanelForm;
  onRepeat(markers: MarkerFields[]): void;
}

/** Offers the last panel's markers without their results, until the user has typed a marker. */
export function RepeatPanelButton({ form, onRepeat }: RepeatPanelButtonProps): ReactElement | null {
  const { database } = useJournal();
  const formatter = useFormatter();
  const [panel] = useState(() => findLatestLabPanel(database));
  const markers = useWatch({ control: form.control, name: 'markers' });
  if (panel === null || !markers.every(isBlankMarker)) return null;
  return (
    <Button
      label={`Same markers as ${formatter.formatDate(panel.localDate, 'medium')}`}
      icon="copy-outline"
      isCompact
      onPress={() =>
        onRepeat(
          panel.markers.map((marker) => ({ ...toMarkerFields(formatter, marker), value: '' })),
        )
      }
    />
  );
}
