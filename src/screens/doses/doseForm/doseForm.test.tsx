import { act, fireEvent, screen } from '@testing-library/react-native';
import { logDose, openDoseHistory } from '../../../../test/support/doseActions';
import { seedInjection, seedProduct, VIAL } from '../../../../test/support/doseFixtures';
import { renderApp } from '../../../../test/support/renderApp';
import { seedSchedule } from '../../../../test/support/scheduleFixtures';
import {
  fillField,
  pickDateOrTime,
  pressControl,
  startEntry,
} from '../../../../test/support/userActions';
import { findLastInjection, listDoseHistory } from '../../../database/injectionsRepository';
import { deleteProduct, getProduct } from '../../../database/productsRepository';

const getStock = (database) => getProduct(database, VIAL.id).quantityOnHand;

function renderWithProduct(overrides, seedMore) {
  return renderApp({
    seed(database) {
      seedProduct(database, overrides);
      seedMore?.(database);
    },
  });
}

async function typeDose(doseText, unit) {
  await startEntry('Dose');
  await fillField('Dose', doseText);
  await pressControl(unit);
}

test('an expired product gets a warning', async () => {
  await renderWithProduct({ expiresOn: '2027-01-10' });
  await startEntry('Dose');
  expect(screen.getByText('This product expired on 10 Jan 2027.')).toBeOnTheScreen();
});

describe('prefill', () => {
  test('a first dose is blank', async () => {
    await renderWithProduct();
    await startEntry('Dose');
    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('');
  });

  test('the last dose fills the amount and the unit', async () => {
    await renderWithProduct({}, (database) => seedInjection(database, { dose: 250, unit: 'mcg' }));
    await startEntry('Dose');
    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('250');
    expect(screen.getByRole('radio', { name: 'mcg' })).toBeChecked();
  });

  test('a due occurrence fills the dose, which then fulfils it', async () => {
    const { database } = await renderWithProduct({}, (database) => {
      seedInjection(database, { dose: 1 });
      seedSchedule(database, { dose: 2, time: '08:00' });
    });
    await startEntry('Dose');
    await pressControl('Save dose');
    expect(findLastInjection(database, null)).toMatchObject({
      dose: 2,
      scheduledFor: '2027-01-11T08:00',
    });
  });

  test('another product does not inherit the amount of the first', async () => {
    await renderWithProduct({}, (database) => {
      seedProduct(database, { id: 'other', name: 'TB-500' });
      seedInjection(database);
    });
    await startEntry('Dose');
    await pressControl('Product: BPC-157');
    await pressControl(/^TB-500, Vial/);
    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('');
  });

  test('without a product, the form offers to add one', async () => {
    await renderApp();
    await startEntry('Dose');
    expect(screen.getByText('No products yet')).toBeOnTheScreen();
  });
});

describe('stock', () => {
  test('the form previews the effect on the stock', async () => {
    await renderWithProduct({ quantityOnHand: 5 });
    await typeDose('250', 'mcg');
    expect(screen.getByText('Stock goes from 5 mg to 4.75 mg.')).toBeOnTheScreen();
  });

  test('a unit of the same family saves without confirmation', async () => {
    const { database } = await renderWithProduct({ quantityOnHand: 5 });
    await typeDose('250', 'mcg');
    await pressControl('Save dose');
    expect(getStock(database)).toBe(4.75);
  });

  test('a dose above the stock saves with a warning', async () => {
    await renderWithProduct({ quantityOnHand: 1 });
    await logDose('2.5');
    expect(await screen.findByText(/more than your stock, which is now 0/)).toBeOnTheScreen();
  });

  test('one of 150 capsules leaves 149 and records no site', async () => {
    const capsules = { form: 'capsule', strength: 150, quantityOnHand: 22_500 };
    const { database } = await renderWithProduct(capsules);
    await startEntry('Dose');
    expect(screen.queryByRole('button', { name: /^Site: / })).not.toBeOnTheScreen();
    await fillField('Dose', '1');
    await pressControl('Save dose');
    expect(await screen.findByText('Dose saved. 149 capsules left.')).toBeOnTheScreen();
    expect(findLastInjection(database, null).siteCode).toBeNull();
  });

  test('a double tap saves one dose', async () => {
    const { database } = await renderWithProduct();
    await typeDose('1', 'mg');
    const saveButton = screen.getByRole('button', { name: 'Save dose' });
    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    expect(listDoseHistory(database, 2, null)).toHaveLength(1);
  });
});

describe('4 IU from a stock in mg', () => {
  let database;
  beforeEach(async () => {
    ({ database } = await renderWithProduct({ volumeMl: 2 }));
    await typeDose('4', 'IU');
    await pressControl('Save dose');
  });

  test('can be saved without a deduction', async () => {
    await pressControl('Save without deducting');
    expect(findLastInjection(database, null)).toMatchObject({ unit: 'IU', deductedQuantity: 0 });
  });

  test('can deduct a typed amount', async () => {
    await fillField('Amount to deduct', '1.33');
    await pressControl('Deduct and save');
    expect(getStock(database)).toBe(8.67);
  });

  test('is not saved if the confirmation is closed', async () => {
    await pressControl('Close');
    expect(findLastInjection(database, null)).toBeNull();
  });
});

describe('bad input', () => {
  test('text that is no number gets an inline message and stays', async () => {
    await renderWithProduct();
    await logDose('2mg');
    expect(screen.getByText('Enter a number, such as 2.5.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('2mg');
  });

  test('a future time is refused', async () => {
    const { services } = await renderWithProduct();
    await typeDose('1', 'mg');
    await pickDateOrTime(services, 'When time', '23:00');
    await pressControl('Save dose');
    expect(screen.getByText('This time is in the future.')).toBeOnTheScreen();
  });
});

describe('site', () => {
  test('a site on the back is chosen from the map', async () => {
    const { database } = await renderWithProduct();
    await typeDose('1', 'mg');
    await pressControl('Site: Upper left abdomen');
    await pressControl('Back', /radio/);
    await pressControl('Right glute, Never used');
    await pressControl('Save dose');
    expect(findLastInjection(database, null).siteCode).toBe('glute_r');
  });

  test('an edit keeps a site that the form does not show', async () => {
    const { database } = await renderWithProduct({ form: 'capsule' }, seedInjection);
    await openDoseHistory();
    await pressControl(/^BPC-157, 09:00/);
    await pressControl('Save dose');
    expect(findLastInjection(database, null).siteCode).toBe('thigh_l');
  });

  test('an edited dose is not warned about its own site', async () => {
    await renderWithProduct({}, seedInjection);
    await openDoseHistory();
    await pressControl(/^BPC-157, 09:00/);
    expect(screen.getByRole('button', { name: 'Site: Left thigh' })).toBeOnTheScreen();
    expect(screen.queryByText(/^You used this site/)).not.toBeOnTheScreen();
  });
});

test('a dose of a deleted product can still be edited', async () => {
  const { database } = await renderWithProduct({}, (database) =>
    deleteProduct(database, VIAL.id, seedInjection(database)),
  );
  await openDoseHistory();
  await pressControl(/^BPC-157, 09:00/);
  await fillField('Notes', 'Stung');
  await pressControl('Save dose');
  expect(findLastInjection(database, null).notes).toBe('Stung');
});
