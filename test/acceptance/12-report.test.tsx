import { waitFor } from '@testing-library/react-native';
import { DISCLAIMER } from '../../src/domain/disclaimer';
import { createSubscriberServices } from '../support/premium/createSubscriberServices';
import { renderApp } from '../support/renderApp';
import { seedMoodAndSleep } from '../support/seedMoodAndSleep';
import { openModule, pressControl, setSwitch } from '../support/userActions';

test('a 30-day export shares a PDF with the chosen sections and the disclaimer', async () => {
  const services = await createSubscriberServices('active');
  await renderApp({ services, seed: (database) => seedMoodAndSleep(database, 20) });

  await openModule('Report');
  await pressControl('30 days');
  await setSwitch('Mood and energy', false);
  await pressControl('Create PDF');

  await waitFor(() => expect(services.documents.sharedFiles).toHaveLength(1));
  const [{ fileName, content }] = services.documents.sharedFiles;
  expect(fileName).toBe('Ampoule report 2026-12-13 to 2027-01-11.pdf');
  expect(content.toString()).toContain('Time asleep');
  expect(content.toString()).not.toContain('Mood');
  expect(content.toString()).toContain(DISCLAIMER);
});
