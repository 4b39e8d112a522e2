import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';

export function NoLabResults(): ReactElement {
  const { navigate } = useNavigation();
  return (
    <EmptyState
      icon="flask"
      title="No lab results yet"
      message="Copy the results from a lab report to follow each marker over time."
      action={{
        label: 'Add first results',
        icon: 'add',
        onPress: () => navigate('LabPanelForm', {}),
      }}
    />
  );
}
