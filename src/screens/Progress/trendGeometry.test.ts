import fc from 'fast-check';

import { buildList } from '../../../test/factories';
import { calculateTrendGeometry } from './trendGeometry';

const AREA = { left: 10, right: 310, top: 20, bottom: 120 };

describe('calculateTrendGeometry', () => {
  it('positions only the pass mark without scores', () => {
    expect(calculateTrendGeometry([], 70, AREA)).toEqual({ points: [], passMarkY: 20 });
  });

  it('centers a single score', () => {
    expect(calculateTrendGeometry([50], 70, AREA).points).toEqual([{ x: 160, y: 120 }]);
  });

  it('draws scores that equal the pass mark on its line', () => {
    const { points, passMarkY } = calculateTrendGeometry([70, 70], 70, AREA);

    expect(points.map(({ y }) => y - passMarkY)).toEqual([0, 0]);
  });

  it('scales the range of scores to the height of the area', () => {
    expect(calculateTrendGeometry([40, 100], 70, AREA)).toEqual({
      points: [
        { x: 10, y: 120 },
        { x: 310, y: 20 },
      ],
      passMarkY: 70,
    });
  });

  it('spreads 1,000 scores from the left edge to the right edge', () => {
    const { points } = calculateTrendGeometry(
      buildList(1000, index => index % 101),
      70,
      AREA,
    );

    expect(new Set(points.map(({ x }) => x)).size).toBe(1000);
    expect([points[0].x, points[999].x]).toEqual([AREA.left, AREA.right]);
  });

  it('keeps every score and the pass mark inside the area', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(100)), fc.nat(100), (scores, passMarkPct) => {
        const { points, passMarkY } = calculateTrendGeometry(scores, passMarkPct, AREA);
        const yValues = [passMarkY, ...points.map(({ y }) => y)];

        expect(Math.min(...yValues)).toBeGreaterThanOrEqual(AREA.top);
        expect(Math.max(...yValues)).toBeLessThanOrEqual(AREA.bottom);
      }),
    );
  });
});
