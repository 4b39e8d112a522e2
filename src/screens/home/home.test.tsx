import { act, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderApp } from '../../../test/support/renderApp';
import { backgroundApp } from '../../../test/support/userActions';
import { MS_PER_DAY } from '../../domain/time/localDate';


test('Home shows the new day when the app returns to the foreground', async () => {
  const { services } = await renderApp();
  await backgroundApp(services, MS_PER_DAY);
  expect(screen.getByText(/^Tuesday,? 12 January$/)).toBeOnTheScreen();
});

test('Home shows the new day when the app stays open past midnight', async () => {
  const services = createTestServices();
  services.clock.setTime('2027-01-11T22:59:30Z');
  await renderApp({ services });
  services.clock.advanceTime(30_000);
  await act(async () => jest.advanceTimersByTime(30_000));
  expect(screen.getByText(/^Tuesday,? 12 January$/)).toBeOnTheScreen();
});
