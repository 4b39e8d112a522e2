import { act, fireEvent, screen } from '@testing-library/react-native';
import { openInventory } from '../../../../test/support/doseActions';
import { seedInjection, seedProduct, VIAL } from '../../../../test/support/doseFixtures';
import { renderApp } from '../../../../test/support/renderApp';
import { seedSchedule } from '../../../../test/support/scheduleFixtures';
import {
  fillField,
  pickDateOrTime,
  pressControl,
  startEntry,
} from '../../../../test/support/userActions';
import { getProduct, listActiveProducts } from '../../../database/productsRepository';

async function renderInventory(overrides, seedMore) {
  const app = await renderApp({
    seed(database) {
      seedProduct(database, overrides);
      seedMore?.(database);
    },
  });
  await openInventory();
  return app;
}

async function openProductAction(label, overrides, seedMore) {
  const app = await renderInventory(overrides, seedMore);
  await pressControl(/^BPC-157, /);
  await pressControl(label);
  return app;
}

test('a product shows its paused schedule', async () => {
  await renderInventory({}, (database) => seedSchedule(database, { isPaused: true }));
  await pressControl(/^BPC-157, /);
  expect(screen.getByText('2.5 mg · paused')).toBeOnTheScreen();
});

describe('the list', () => {
  test('a scheduled product shows its doses left and its last covered date', async () => {
    await renderInventory({ quantityOnHand: 10 }, (database) =>
      seedSchedule(database, { dose: 2.5, recurrence: { kind: 'weekdays', weekdays: [1] } }),
    );
    expect(screen.getByText('4 doses left · lasts until 1 Feb')).toBeOnTheScreen();
  });

  test('an expired product is marked with its date', async () => {
    await renderInventory({ expiresOn: '2026-12-31' });
    expect(screen.getByRole('button', { name: /^BPC-157, / })).toHaveAccessibleName(
      'BPC-157, 10 mg left, Expired, Expired on 31 Dec 2026',
    );
  });

  test('the swipe action deletes only after confirmation', async () => {
    const { database } = await renderInventory();
    const action = screen.getByTestId('swipe-delete', { includeHiddenElements: true });
    await act(async () => fireEvent.press(action));
    expect(listActiveProducts(database)).toHaveLength(1);
    await pressControl('Delete');
    expect(await screen.findByText('No products yet')).toBeOnTheScreen();
  });
});

describe('the form', () => {
  test('capsules are typed as a count', async () => {
    const { database } = await renderApp();
    await startEntry('Product');
    await fillField('Name', 'Magnesium');
    await pressControl('Capsule');
    await fillField('Strength', '150');
    await fillField('Quantity on hand', '150');
    await pressControl('Save product');
    expect(listActiveProducts(database)[0].quantityOnHand).toBe(22_500);
  });

  test('a type without liquid drops the hidden volume', async () => {
    const { database } = await openProductAction('Edit product', { volumeMl: 2 });
    await pressControl('Capsule');
    await pressControl('Save product');
    expect(getProduct(database, VIAL.id)).toMatchObject({ volumeMl: null, quantityOnHand: 10 });
  });

  test('the unit is fixed once a dose is logged', async () => {
    await openProductAction('Edit product', {}, seedInjection);
    expect(screen.getByText(/so it cannot change/)).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'mcg' })).not.toBeOnTheScreen();
  });

  test('a deletion returns to the inventory', async () => {
    await openProductAction('Edit product');
    await pressControl('Delete product');
    await pressControl('Delete');
    expect(await screen.findByText('No products yet')).toBeOnTheScreen();
  });
});

describe('adjustments', () => {
  test('a restock adds containers and takes a new expiry date', async () => {
    const { database, services } = await openProductAction('Restock', { expiresOn: '2026-12-31' });
    await pressControl('In vials');
    await fillField('Amount to add', '2');
    await pickDateOrTime(services, 'Expiry date', '2028-06-30');
    await pressControl('Add to stock');
    expect(getProduct(database, VIAL.id)).toMatchObject({
      quantityOnHand: 20,
      expiresOn: '2028-06-30',
    });
  });

  test('discarding more than the stock is refused', async () => {
    await openProductAction('Discard');
    await fillField('Amount to discard', '11');
    await pressControl('Remove from stock');
    expect(screen.getByText('You have only 10 mg.')).toBeOnTheScreen();
  });

  test('the whole stock is discarded without typing', async () => {
    const { database } = await openProductAction('Discard', { quantityOnHand: 3.333334 });
    await pressControl(/^All /);
    await pressControl('Remove from stock');
    expect(getProduct(database, VIAL.id).quantityOnHand).toBe(0);
  });

  test('a recount replaces the stock', async () => {
    const { database } = await openProductAction('Recount');
    await fillField('Amount you counted', '4,5');
    await pressControl('Save count');
    expect(getProduct(database, VIAL.id).quantityOnHand).toBe(4.5);
  });
});

describe('alerts on Home', () => {
  const renderHome = (overrides) =>
    renderApp({ seed: (database) => seedProduct(database, overrides) });

  test.each([
    [{ expiresOn: '2027-01-10' }, 'BPC-157 has expired, Expired on 10 Jan 2027'],
    [{ expiresOn: '2027-01-15' }, 'BPC-157 expires soon, Use by 15 Jan 2027'],
    [{ quantityOnHand: 0, reorderAt: 0 }, 'BPC-157 has run out, 0 mg left'],
  ])('%j raises one', async (overrides, name) => {
    await renderHome(overrides);
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('an imported product raises none', async () => {
    await renderHome({ strength: null, quantityOnHand: 0, reorderAt: null });
    expect(screen.queryByText(/^BPC-157 (has|is)/)).not.toBeOnTheScreen();
  });
});
