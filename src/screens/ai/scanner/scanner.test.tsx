import { act, screen } from '@testing-library/react-native';
import { SAMPLE_ITEMS } from '../../../../dev/functions/sampleReplies';
import { submitCredentials } from '../../../../test/support/premium/accountActions';
import { createSubscriberServices } from '../../../../test/support/premium/createSubscriberServices';
import { renderApp } from '../../../../test/support/renderApp';
import { fillField, pressControl, startEntry } from '../../../../test/support/userActions';
import { listMealsOnDate } from '../../../database/mealsRepository';
import { PremiumError } from '../../../domain/premium/premiumError';

async function openScanner(settings = { aiConsentAt: 1 }) {
  const services = await createSubscriberServices('active');
  const scanMeal = jest.spyOn(services.callables, 'scanMeal');
  const { database } = await renderApp({ services, settings });
  await startEntry('Scan meal');
  return { services, scanMeal, listMeals: () => listMealsOnDate(database, '2027-01-11') };
}

async function openReview() {
  const scanner = await openScanner();
  await pressControl('Take a photo');
  await screen.findByText('Check meal');
  return scanner;
}

async function saveMeal() {
  await pressControl('Save meal');
  await screen.findByText('Meal saved');
}

describe('scanning', () => {
  test('nothing is sent without consent', async () => {
    const { scanMeal } = await openScanner({ aiConsentAt: null });
    await pressControl('Take a photo');
    await pressControl('Not now');
    expect(scanMeal).not.toHaveBeenCalled();
  });

  test('the camera is disabled while offline', async () => {
    const { services } = await openScanner();
    await act(async () => services.network.setOnline(false));
    expect(screen.getByRole('button', { name: 'Take a photo' })).toBeDisabled();
  });

  test('Retry after a timeout sends the same photo', async () => {
    const { scanMeal } = await openScanner();
    scanMeal.mockRejectedValueOnce(new PremiumError('timeout'));
    await pressControl('Take a photo');
    await pressControl('Retry');
    expect(scanMeal.mock.calls[1]).toEqual(scanMeal.mock.calls[0]);
  });

  test('a result that arrives after Cancel is ignored', async () => {
    const { scanMeal } = await openScanner();
    let resolveScan;
    scanMeal.mockReturnValueOnce(new Promise((resolve) => (resolveScan = resolve)));
    await pressControl('Take a photo');
    await pressControl('Cancel');
    await act(async () => resolveScan({ items: SAMPLE_ITEMS }));
    expect(screen.getByRole('button', { name: 'Scan this photo' })).toBeOnTheScreen();
  });

  test('a photo without food leads to the manual form', async () => {
    const { scanMeal } = await openScanner();
    scanMeal.mockResolvedValueOnce({ items: [] });
    await pressControl('Take a photo');
    await screen.findByText('No food found');
    await pressControl('Enter it by hand');
    expect(await screen.findByRole('button', { name: 'Save meal' })).toBeOnTheScreen();
  });
});

describe('refusals', () => {
  test('a stale claim is synced and retried without a paywall', async () => {
    const { scanMeal } = await openScanner();
    scanMeal.mockRejectedValueOnce(new PremiumError('not-premium'));
    await pressControl('Take a photo');
    expect(await screen.findByText('Check meal')).toBeOnTheScreen();
  });

  test('a refusal that a sync confirms opens the paywall', async () => {
    const { services, scanMeal } = await openScanner();
    scanMeal.mockImplementationOnce(async () => {
      services.fakeStore.setPurchase('expired');
      throw new PremiumError('not-premium');
    });
    await pressControl('Take a photo');
    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });

  test('a lost session opens sign-in, and the scan then continues', async () => {
    const { services } = await openScanner();
    await services.account.signOut();
    await pressControl('Take a photo');
    await submitCredentials('Sign in');
    expect(await screen.findByText('Check meal')).toBeOnTheScreen();
  });

  test('a network fault opens neither sign-in nor the paywall', async () => {
    const { scanMeal } = await openScanner();
    scanMeal.mockRejectedValueOnce(new PremiumError('network'));
    await pressControl('Take a photo');
    expect(await screen.findByText(/could not be reached/)).toBeVisible();
    expect(screen.queryByText(/Welcome back|Ampoule Premium/)).toBeNull();
  });
});

describe('review', () => {
  test('a saved scan has its totals, items and photo', async () => {
    const { services, listMeals } = await openReview();
    await saveMeal();
    const [photoFileName] = await services.photoStore.listFileNames();
    expect(listMeals()).toMatchObject([
      { kcal: 501, proteinG: 53.5, source: 'scan', items: SAMPLE_ITEMS, photoFileName },
    ]);
  });

  test('typing a weight digit by digit scales the macros without rounding drift', async () => {
    await openReview();
    await pressControl(/^Grilled chicken/);
    for (const text of ['', '3', '30', '300']) await fillField('Weight', text);
    expect(screen.getByLabelText('Calories')).toHaveDisplayValue('496');
    expect(screen.getByLabelText('Protein')).toHaveDisplayValue('93');
  });

  test('a corrected macro is what a later weight change scales', async () => {
    await openReview();
    await pressControl(/^Grilled chicken/);
    await fillField('Protein', '40');
    await fillField('Weight', '75');
    expect(screen.getByLabelText('Protein')).toHaveDisplayValue('20');
  });

  test('closing an edited food asks first', async () => {
    await openReview();
    await pressControl(/^Grilled chicken/);
    await fillField('Weight', '75');
    await pressControl('Close');
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('75');
  });

  test('the portion changes the total at once', async () => {
    await openReview();
    await pressControl('2×');
    expect(screen.getByText('1,002')).toBeOnTheScreen();
  });

  test('a removed food leaves the total', async () => {
    await openReview();
    await pressControl(/^Brown rice/);
    await pressControl('Remove');
    expect(screen.getByText('280')).toBeOnTheScreen();
  });

  test('an added food joins the total', async () => {
    await openReview();
    await pressControl('Add a food');
    await fillField('Food', 'Olive oil');
    await fillField('Weight', '10');
    await fillField('Fat', '10');
    await pressControl('Done');
    expect(screen.getByText('591')).toBeOnTheScreen();
  });

  test('a discarded scan stores no meal and no photo', async () => {
    const { services, listMeals } = await openReview();
    await pressControl('Discard this scan');
    await pressControl('Discard');
    expect(listMeals()).toEqual([]);
    expect(await services.photoStore.listFileNames()).toEqual([]);
  });

  test('a scan can still be saved after Premium ends', async () => {
    const { services, listMeals } = await openReview();
    await act(async () => services.fakeStore.setPurchase('expired'));
    await saveMeal();
    expect(listMeals()).toHaveLength(1);
  });
});
