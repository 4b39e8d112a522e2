import { FIGURE_WIDTH, getMapScale, getSitePosition } from './siteGeometry';
import { listSites } from './sites';

const SMALL_PHONE_CARD_WIDTH = 288;

describe.each(['male', 'female'])('the %s figure', (figure) => {
  test.each(['front', 'back'])('has no overlapping 44 pt targets on the %s at 320 pt', (side) => {
    const scale = getMapScale(SMALL_PHONE_CARD_WIDTH);
    const points = listSites(side).map((code) => getSitePosition(figure, code, scale));
    const gaps = points.flatMap((first, index) =>
      points
        .slice(index + 1)
        .map((second) => Math.max(Math.abs(first.x - second.x), Math.abs(first.y - second.y))),
    );
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(44);
  });

  test("shows the user's left on the viewer's right from the front", () => {
    expect(getSitePosition(figure, 'thigh_l', 1).x).toBeGreaterThan(FIGURE_WIDTH / 2);
  });

  test("shows the user's left on the viewer's left from the back", () => {
    expect(getSitePosition(figure, 'glute_l', 1).x).toBeLessThan(FIGURE_WIDTH / 2);
  });
});
