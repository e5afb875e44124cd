import { formatQuantity } from '../quantity';

describe('formatQuantity', () => {
  it.each([
    [950, 'g', '950 г'],
    [250, 'ml', '250 мл'],
  ] as const)('keeps the base unit below 1000: %d %s is „%s“', (amount, unit, expected) => {
    expect(formatQuantity({ amount, unit })).toBe(expected);
  });

  it.each([
    [1000, 'g', '1 кг'],
    [2000, 'ml', '2 л'],
  ] as const)('uses kilograms and litres from 1000: %d %s is „%s“', (amount, unit, expected) => {
    expect(formatQuantity({ amount, unit })).toBe(expected);
  });

  it('writes a decimal comma', () => {
    expect(formatQuantity({ amount: 1200, unit: 'g' })).toBe('1,2 кг');
  });

  it.each([
    [0.25, '¼ ч.л.'],
    [0.5, '½ ч.л.'],
    [0.75, '¾ ч.л.'],
    [2.5, '2½ ч.л.'],
  ])('writes %d teaspoons as the fraction „%s“', (amount, expected) => {
    expect(formatQuantity({ amount, unit: 'tsp' })).toBe(expected);
  });

  it.each([
    [0.5, '½ връзка'],
    [1, '1 връзка'],
    [1.5, '1½ връзки'],
    [21, '21 връзки'],
  ])('uses the singular only up to 1: %d is „%s“', (amount, expected) => {
    expect(formatQuantity({ amount, unit: 'bunch' })).toBe(expected);
  });

  it('uses the count form of a masculine unit', () => {
    expect(formatQuantity({ amount: 3, unit: 'stalk' })).toBe('3 стръка');
  });
});
