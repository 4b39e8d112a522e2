import { act, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/support/createTestServices';
import { seedProduct } from '../../../test/support/doseFixtures';
import { seedMeal, seedWaterLog } from '../../../test/support/foodFixtures';
import { launchApp, renderApp } from '../../../test/support/renderApp';
import {
  backgroundApp,
  pressControl,
  setSwitch,
  startEntry,
} from '../../../test/support/userActions';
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

test('a tap on water does not render the other cards again', async () => {
  await renderApp({ seed: seedWaterLog });
  const getWeightButtonProps = () => screen.getByRole('button', { name: 'Add first weight' }).props;
  const initialProps = getWeightButtonProps();
  await pressControl('Add 250 ml of water');
  expect(getWeightButtonProps()).toBe(initialProps);
});

describe('the title', () => {
  test('is "Welcome" while the journal is empty', async () => {
    await renderApp();
    expect(screen.getByRole('heading', { name: 'Welcome' })).toBeOnTheScreen();
  });

  test.each([
    ['product', seedProduct],
    ['meal', seedMeal],
  ])('is a greeting after the first %s', async (_noun, seed) => {
    await renderApp({ seed });
    expect(screen.getByRole('heading', { name: 'Good morning' })).toBeOnTheScreen();
  });
});

describe('editing the cards', () => {
  function listCardLabels() {
    return screen
      .getAllByRole('button', { name: /^Open / })
      .map(({ props }) => props.accessibilityLabel.replace('Open ', ''));
  }

  async function editCards(edit) {
    await pressControl('Edit cards');
    await edit();
    await pressControl('Back');
  }

  test('a hidden card leaves Home', async () => {
    await renderApp();
    await editCards(() => setSwitch('Water', false));
    expect(listCardLabels().slice(0, 2)).toEqual(['Nutrition', 'Weight']);
  });

  test('a card that is shown again still has its records', async () => {
    await renderApp({ seed: seedWaterLog, settings: { hiddenHomeCards: ['water'] } });
    await editCards(() => setSwitch('Water', true));
    expect(screen.getByText('500')).toBeOnTheScreen();
  });

  test('a moved card keeps its position after a relaunch', async () => {
    const { services } = await renderApp();
    await editCards(() => pressControl('Move Water up'));
    screen.unmount();
    await launchApp(services);
    expect(listCardLabels().slice(0, 2)).toEqual(['Water', 'Nutrition']);
  });

  test('Reset restores the default cards', async () => {
    await renderApp({ settings: { hiddenHomeCards: ['weight'] } });
    await editCards(async () => {
      await pressControl('Move Water up');
      await pressControl('Reset cards');
    });
    expect(listCardLabels().slice(0, 3)).toEqual(['Nutrition', 'Water', 'Weight']);
  });
});

describe('the plus sheet', () => {
  test.each([
    ['Dose', 'Save dose'],
    ['Meal', 'Save meal'],
    ['Water', 'Save drink'],
    ['Weight', 'Save weight'],
    ['Mood', 'Save mood'],
    ['Energy', 'Save energy'],
    ['Sleep', 'Save sleep'],
    ['Side effect', 'Save side effect'],
    ['Photo', 'Save photo'],
    ['Lab results', 'Save results'],
    ['Product', 'Save product'],
  ])('%s opens the form with "%s"', async (entryName, buttonLabel) => {
    await renderApp({ seed: seedProduct });
    await startEntry(entryName);
    expect(screen.getByRole('button', { name: buttonLabel })).toBeOnTheScreen();
  });

  test('closes when an entry starts', async () => {
    await renderApp();
    await startEntry('Weight');
    expect(screen.queryByText('New entry')).not.toBeOnTheScreen();
  });
});
