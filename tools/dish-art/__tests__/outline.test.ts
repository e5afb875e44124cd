import { createCircle, getInsideDistance, getOutlinePosition } from '../math/outline';

describe('getInsideDistance', () => {
  it('is positive inside the outline', () => {
    expect(getInsideDistance(createCircle(100), 30, 40)).toBe(50);
  });

  it('is negative outside the outline', () => {
    expect(getInsideDistance({ radiusX: 200, radiusY: 100, cornerRadius: 20 }, 0, 130)).toBe(-30);
  });
});

describe('getOutlinePosition', () => {
  it.each([0, 0.03, 0.2, 0.45, 0.7, 0.99])('keeps the inset at ratio %d of a rounded rectangle', (ratio) => {
    const outline = { radiusX: 200, radiusY: 100, cornerRadius: 40 };

    const { point } = getOutlinePosition(outline, ratio, 15);

    expect(getInsideDistance(outline, ...point)).toBeCloseTo(15);
  });
});
