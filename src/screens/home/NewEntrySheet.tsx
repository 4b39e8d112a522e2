import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Sheet } from '../../components/overlays/Sheet';
import { TileGrid, type Tile } from '../../components/TileGrid';

/** Starts any kind of entry. */
export function NewEntrySheet({ onClose }: { onClose(): void }): ReactElement {
  const { navigate } = useNavigation();
  const entries: Tile[] = [
    { label: 'Dose', icon: 'body', tone: 'accent', onPress: () => navigate('DoseForm', {}) },
    { label: 'Meal', icon: 'restaurant', tone: 'success', onPress: () => navigate('MealForm', {}) },
    { label: 'Water', icon: 'water', tone: 'water', onPress: () => navigate('WaterForm', {}) },
    {
      label: 'Weight',
      icon: 'scale',
      tone: 'accent',
      onPress: () => navigate('MetricForm', { kind: 'weight' }),
    },
    {
      label: 'Mood',
      icon: 'happy',
      tone: 'warning',
      onPress: () => navigate('MetricForm', { kind: 'mood' }),
    },
    {
      label: 'Energy',
      icon: 'flash',
      tone: 'premium',
      onPress: () => navigate('MetricForm', { kind: 'energy' }),
    },
    { label: 'Sleep', icon: 'moon', tone: 'sleep', onPress: () => navigate('SleepForm', {}) },
    {
      label: 'Side effect',
      icon: 'pulse',
      tone: 'danger',
      onPress: () => navigate('SideEffectForm', {}),
    },
    { label: 'Photo', icon: 'image', tone: 'water', onPress: () => navigate('PhotoForm', {}) },
    {
      label: 'Lab results',
      icon: 'flask',
      tone: 'accent',
      onPress: () => navigate('LabPanelForm', {}),
    },
    {
      label: 'Scan meal',
      icon: 'camera',
      tone: 'success',
      onPress: () => navigate('MealScanner', {}),
    },
    { label: 'Product', icon: 'cube', tone: 'accent', onPress: () => navigate('ProductForm', {}) },
  ];
  return (
    <Sheet title="New entry" onClose={onClose}>
      <TileGrid
        tiles={entries.map((entry) => ({
          ...entry,
          onPress() {
            onClose();
            entry.onPress();
          },
        }))}
      />
    </Sheet>
  );
}
