import { scaleQuantity } from '../quantity-scaling';

describe('scaleQuantity', () => {
  it('multiplies the amount by the factor', () => {
    expect(scaleQuantity({ amount: 200, unit: 'g' }, 1.5)).toEqual({ amount: 300, unit: 'g' });
  });

  it.each([
    [3.4, 3],
    [37, 35],
    [137, 140],
    [667, 650],
    [1333, 1300],
    [16_667, 16_500],
  ])('rounds %d g to %d g', (amount, expected) => {
    expect(scaleQuantity({ amount, unit: 'g' }, 1).amount).toBe(expected);
  });

  it.each([
    [0.33, 0.25],
    [0.67, 0.75],
    [1.33, 1.5],
    [7.4, 7],
  ])('rounds %d divisible pieces to %d', (amount, expected) => {
    expect(scaleQuantity({ amount, unit: 'piece' }, 1).amount).toBe(expected);
  });

  it('rounds an indivisible ingredient to whole pieces', () => {
    expect(scaleQuantity({ amount: 4, unit: 'piece' }, 1 / 3, { isIndivisible: true }).amount).toBe(1);
  });

  it.each(['pinch', 'clove', 'stalk'] as const)('rounds the unit %s to a whole number', (unit) => {
    expect(scaleQuantity({ amount: 3, unit }, 0.5).amount).toBe(2);
  });

  it.each([
    ['g', 1],
    ['tsp', 0.25],
    ['clove', 1],
  ] as const)('rounds a tiny amount in %s up to %d instead of to zero', (unit, expected) => {
    expect(scaleQuantity({ amount: 1, unit }, 0.01).amount).toBe(expected);
  });

  it.each([
    [8, 'pinch', 0.5, 'tsp'],
    [6, 'tsp', 2, 'tbsp'],
    [24, 'tbsp', 1.5, 'cup'],
    [96, 'tsp', 2, 'cup'],
    [30, 'clove', 3, 'head'],
  ] as const)('converts %d %s to %d %s', (factor, unit, expectedAmount, expectedUnit) => {
    expect(scaleQuantity({ amount: 1, unit }, factor)).toEqual({ amount: expectedAmount, unit: expectedUnit });
  });

  it('keeps the unit below its conversion threshold', () => {
    expect(scaleQuantity({ amount: 1, unit: 'tsp' }, 5)).toEqual({ amount: 5, unit: 'tsp' });
  });
});
