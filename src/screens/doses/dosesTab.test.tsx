import { screen } from '@testing-library/react-native';
import { openDoseHistory } from '../../../test/support/doseActions';
import { seedInjection, seedProduct } from '../../../test/support/doseFixtures';
import { renderApp } from '../../../test/support/renderApp';
import { pressControl, setSwitch } from '../../../test/support/userActions';
import { listSites, SITE_CODES } from '../../domain/doses/sites';

test('a site that is switched off is not suggested', async () => {
  await renderApp();
  await pressControl('Doses', /tab/);
  await pressControl(/^Sites you use/);
  await setSwitch('Upper left abdomen', false);
  await pressControl('Back', /button/);
  expect(await screen.findByRole('button', { name: /suggested next$/ })).toHaveAccessibleName(
    /^Upper right abdomen/,
  );
});

test('the map opens on the side of the suggested site', async () => {
  await renderApp({ settings: { disabledSites: listSites('front') } });
  await pressControl('Doses', /tab/);
  expect(screen.getByRole('radio', { name: 'Back' })).toBeChecked();
});

test('with every site switched off, the tab says so', async () => {
  await renderApp({ settings: { disabledSites: [...SITE_CODES] } });
  await pressControl('Doses', /tab/);
  expect(screen.getByText('Every site is switched off')).toBeOnTheScreen();
});

test('a tap on the map plays a haptic', async () => {
  const { services } = await renderApp();
  await pressControl('Doses', /tab/);
  services.device.playHaptic.mockClear();
  await pressControl('Left arm, Never used');
  expect(services.device.playHaptic).toHaveBeenCalledWith('light');
});

test('the history is filtered by product', async () => {
  await renderApp({
    seed(database) {
      seedProduct(database);
      seedProduct(database, { id: 'other', name: 'TB-500' });
      seedInjection(database);
      seedInjection(database, { productId: 'other' });
    },
  });
  await openDoseHistory();
  await pressControl('Show: All products');
  await pressControl('TB-500');
  expect(screen.getByRole('button', { name: /Left thigh/ })).toHaveAccessibleName(/^TB-500/);
});
