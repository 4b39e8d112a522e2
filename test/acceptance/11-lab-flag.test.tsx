import { fireEvent, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { THEMES } from '../../src/theme/theme';
import { seedLabPanel } from '../support/labFixtures';
import { renderApp } from '../support/renderApp';
import { openModule, pressControl } from '../support/userActions';

async function openHighMarker() {
  await renderApp({
    seed: (database) => seedLabPanel(database, '2027-01-04', [{ value: 6.2, refHigh: 5.6 }]),
  });
  await openModule('Bloodwork');
  await pressControl(/^HbA1c/);
}

/** The y coordinate at which the path filled with `color` starts. */
function getPathTop(chart, color) {
  const path = chart.findAllByType(Path).find(({ props }) => props.fill === color);
  return Number(/^M[\d.]+,([\d.-]+)/.exec(path.props.d)[1]);
}

test('a value above its upper limit is marked High in words', async () => {
  await openHighMarker();
  expect(screen.getByLabelText('4 Jan 2027, City Lab, 6.2 %, High')).toBeOnTheScreen();
});

test('a value above its upper limit is drawn flagged, above the reference band', async () => {
  await openHighMarker();
  const chart = screen.getByRole('img', { name: /1 outside the reference range/ });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  const { danger, success } = THEMES.light.colors;
  expect(getPathTop(chart, danger)).toBeLessThan(getPathTop(chart, success));
});
