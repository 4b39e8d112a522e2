import { screen, waitFor } from '@testing-library/react-native';
import { createSubscriberServices } from '../../../test/support/premium/createSubscriberServices';
import { renderApp } from '../../../test/support/renderApp';
import {
  openModule,
  pickDateOrTime,
  pressControl,
  setSwitch,
} from '../../../test/support/userActions';
import { MODULE_TITLES } from '../../domain/report/reportOptions';

async function openReport() {
  const { services } = await renderApp({ services: await createSubscriberServices('trial') });
  await openModule('Report');
  return services;
}

test('a free user gets the paywall', async () => {
  await renderApp();
  await openModule('Report');
  expect(await screen.findByRole('button', { name: 'Start 3-day free trial' })).toBeOnTheScreen();
});

test('photos are left out until chosen', async () => {
  await openReport();
  expect(screen.getByRole('switch', { name: 'Photos' })).not.toBeChecked();
});

test('a report needs a section', async () => {
  await openReport();
  for (const title of Object.values(MODULE_TITLES)) await setSwitch(title, false);
  await pressControl('Create PDF');
  expect(screen.getByText('Choose at least one section.')).toBeOnTheScreen();
});

test('a custom period cannot end before it starts', async () => {
  const services = await openReport();
  await pressControl('Custom');
  await pickDateOrTime(services, 'To', '2026-01-01');
  await pressControl('Create PDF');
  expect(screen.getByText('Choose a day on or after the start.')).toBeOnTheScreen();
});

test('Retry shares the report after a failure', async () => {
  const services = await openReport();
  services.printToPdf.mockRejectedValueOnce(new Error('ENOSPC'));
  await pressControl('Create PDF');
  await pressControl('Retry');
  await waitFor(() => expect(services.documents.sharedFiles).toHaveLength(1));
});
