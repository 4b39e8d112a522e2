import { createRandom } from '../../../dev/demo/random';
import { analyzeSeries, findTopInsight } from './analyzeSeries';

test('two products that are taken together are not the top insight', () => {
  const random = createRandom(1);
  const doses = Array.from({ length: 60 }, () => Number(random.drawBoolean(0.5)));
  const analysis = analyzeSeries([
    { metric: 'dose:a', kind: 'dose', values: doses },
    { metric: 'dose:b', kind: 'dose', values: doses },
    { metric: 'mood', kind: 'mood', values: doses.map((dose) => random.drawNormal(dose, 0.5)) },
  ]);
  expect(findTopInsight(analysis)).toMatchObject({ metricA: 'dose:a', metricB: 'mood' });
});
