import { createPlane } from '../math/plane';
import { computeDistanceField } from '../renderer/distance-field';

describe('computeDistanceField', () => {
  it('grows by one for each pixel inwards from a straight edge', () => {
    const alpha = createPlane(41);
    for (let row = 2; row < 39; row++) alpha.values.fill(1, row * 41 + 2, row * 41 + 39);

    const middleRow = computeDistanceField(alpha).values.slice(20 * 41, 20 * 41 + 6);

    expect([...middleRow]).toEqual([0, 0, 1, 2, 3, 4]);
  });
});
