import { act, fireEvent, screen } from '@testing-library/react-native';
import { seedLabPanel } from '../../../test/support/labFixtures';
import { renderApp } from '../../../test/support/renderApp';
import { fillField, openModule, pressControl, startEntry } from '../../../test/support/userActions';
import { listLatestLabResults } from '../../database/labsRepository';

const seedHbA1c = (database) => seedLabPanel(database, '2027-01-04');

async function openForm(seed) {
  const app = await renderApp({ seed });
  await startEntry('Lab results');
  return app;
}

async function openBloodwork(seed) {
  const app = await renderApp({ seed });
  await openModule('Bloodwork');
  return app;
}

async function fillLastMarker(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await act(async () => fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text));
  }
}

function readFields(...labels) {
  return labels.flatMap((label) => screen.getAllByLabelText(label).map(({ props }) => props.value));
}

const readDetails = () => readFields('Unit', 'Lower limit', 'Upper limit');

describe('the panel form', () => {
  test('saves every marker, and the list shows each with its flag', async () => {
    await openBloodwork();
    await pressControl('Add first results');
    await fillLastMarker({ Name: 'Anti-TPO', Result: '<10', 'Upper limit': '14' });
    await pressControl('Add another marker');
    await fillLastMarker({ Name: 'HDL', Result: '38', Unit: 'mg/dL', 'Lower limit': '40' });
    await pressControl('Save results');
    expect(await screen.findByLabelText('Anti-TPO, <10, In range, 11 Jan 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('HDL, 38 mg/dL, Low, 11 Jan 2027')).toBeOnTheScreen();
  });

  test('completes a common name without a unit or range', async () => {
    await openForm();
    await fillField('Name', 'ferr');
    await pressControl('Ferritin');
    expect([...readFields('Name'), ...readDetails()]).toEqual(['Ferritin', '', '', '']);
  });

  test('prefills the unit and range from the last own result', async () => {
    await openForm(seedHbA1c);
    await fillField('Name', 'hba1c ');
    expect(readDetails()).toEqual(['%', '4.5', '5.6']);
  });

  test('withdraws the prefill when the name becomes another marker', async () => {
    await openForm(seedHbA1c);
    await fillField('Name', 'HbA1c');
    await fillField('Name', 'HbA1c IFCC');
    expect(readDetails()).toEqual(['', '', '']);
  });

  test('never prefills over a typed unit', async () => {
    await openForm(seedHbA1c);
    await fillField('Unit', 'mmol/mol');
    await fillField('Name', 'HbA1c');
    expect(readDetails()).toEqual(['mmol/mol', '', '']);
  });

  test('repeats the markers of the last panel without their results', async () => {
    await openForm((database) => seedLabPanel(database, '2027-01-04', [{}, { name: 'ALT' }]));
    await pressControl('Same markers as 4 Jan 2027');
    expect(readFields('Name', 'Result')).toEqual(['HbA1c', 'ALT', '', '']);
  });

  test('types a less-than sign with its button', async () => {
    await openForm();
    await fillField('Result', '0.5');
    await pressControl(/^Switch between exact/);
    expect(readFields('Result')).toEqual(['<0.5']);
  });

  test('clears a range error when the lower limit is corrected', async () => {
    await openForm();
    await fillLastMarker({ Name: 'ALT', Result: '27', 'Lower limit': '70', 'Upper limit': '45' });
    await pressControl('Save results');
    expect(screen.getByText('This is below the lower limit.')).toBeOnTheScreen();
    await fillField('Lower limit', '7');
    expect(screen.queryByText('This is below the lower limit.')).toBeNull();
  });

  test('keeps the other markers when one is removed', async () => {
    await openForm();
    await fillLastMarker({ Name: 'ALT', Result: '27' });
    await pressControl('Add another marker');
    await fillLastMarker({ Name: 'AST', Result: '22' });
    await pressControl('Remove Marker 1');
    expect(readFields('Name', 'Result')).toEqual(['AST', '22']);
  });

  test('keeps the saved panel and the typed text when an edit fails', async () => {
    const { database } = await openBloodwork(seedHbA1c);
    database.run(
      "CREATE TRIGGER failWrite BEFORE INSERT ON labMarkers BEGIN SELECT RAISE(ABORT, 'failed'); END",
    );
    await pressControl(/^HbA1c/);
    await pressControl(/^4 Jan 2027/);
    await fillField('Result', '5.4');
    await pressControl('Save results');
    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
    expect([listLatestLabResults(database)[0].value, ...readFields('Result')]).toEqual([
      5.3,
      '5.4',
    ]);
  });
});

describe('the marker detail', () => {
  test('draws one chart per unit', async () => {
    await openBloodwork((database) => {
      seedLabPanel(database, '2026-10-06', [{ name: 'Glucose', value: 90, unit: 'mg/dL' }]);
      seedLabPanel(database, '2027-01-04', [{ name: 'Glucose', value: 5, unit: 'mmol/L' }]);
    });
    await pressControl(/^Glucose/);
    expect(screen.getAllByRole('img', { name: /^Glucose: 1 result/ })).toHaveLength(2);
  });

  test('marks a bound above the upper limit as undetermined', async () => {
    await openBloodwork((database) =>
      seedLabPanel(database, '2027-01-04', [
        { comparator: '<', value: 10, refLow: null, refHigh: 5 },
      ]),
    );
    await pressControl(/^HbA1c/);
    expect(screen.getByLabelText('4 Jan 2027, City Lab, <10 %, Undetermined')).toBeOnTheScreen();
  });

  test('loads earlier results on request', async () => {
    await openBloodwork((database) => {
      for (let year = 2014; year <= 2026; year += 1) seedLabPanel(database, `${year}-06-01`);
    });
    await pressControl(/^HbA1c/);
    await pressControl('Show earlier results');
    expect(screen.getByRole('img', { name: /^HbA1c: 13 results/ })).toBeOnTheScreen();
  });

  test('closes when its only panel is deleted', async () => {
    await openBloodwork(seedHbA1c);
    await pressControl(/^HbA1c/);
    await pressControl(/^4 Jan 2027/);
    await pressControl('Delete panel');
    await pressControl('Delete');
    expect(await screen.findByText('No lab results yet')).toBeOnTheScreen();
  });
});
