import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { App } from '../../src/App';
import type { Services } from '../../src/services/services';
import { createPreviewServices } from './createPreviewServices';
import { DevPanel } from './DevPanel';
import { keepCoveredScreensLaidOut } from './keepCoveredScreensLaidOut';
import { seedPreviewJournal } from './seedPreviewJournal';
import { suppressClicksAfterDrags } from './suppressClicksAfterDrags';
import { applyUrlConditions, readUrlParameter } from './urlParameters';

async function startPreview(): Promise<Services> {
  applyUrlConditions();
  suppressClicksAfterDrags();
  keepCoveredScreensLaidOut();
  const services = await createPreviewServices();
  const dayCount = readUrlParameter('demo');
  if (dayCount !== null) await seedPreviewJournal(services, Number(dayCount));
  return services;
}

/** The app at a phone's width, with the dev panel beside it. */
export function Preview(): ReactElement {
  const [services, setServices] = useState<Services | null>(null);
  useEffect(() => void startPreview().then(setServices), []);
  return (
    <View style={styles.page}>
      <View style={styles.phone}>{services && <App services={services} />}</View>
      {readUrlParameter('panel') !== 'off' && <DevPanel />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: '#d5d8e3' },
  phone: { flex: 1, width: '100%', maxWidth: 430, overflow: 'hidden' },
});
