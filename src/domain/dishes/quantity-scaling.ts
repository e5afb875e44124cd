import { isMetricUnit, type Quantity, type Unit } from './quantity';

interface UnitConversion {
  /** The smallest amount that is converted. */
  readonly threshold: number;
  readonly largerUnit: Unit;
  readonly amountPerLargerUnit: number;
}

const UNIT_CONVERSIONS: Partial<Record<Unit, UnitConversion>> = {
  pinch: { threshold: 8, largerUnit: 'tsp', amountPerLargerUnit: 16 },
  tsp: { threshold: 6, largerUnit: 'tbsp', amountPerLargerUnit: 3 },
  tbsp: { threshold: 16, largerUnit: 'cup', amountPerLargerUnit: 16 },
  clove: { threshold: 20, largerUnit: 'head', amountPerLargerUnit: 10 },
};

const INDIVISIBLE_UNITS: readonly Unit[] = ['pinch', 'clove', 'stalk'];

function convertToLargestUnit(quantity: Quantity): Quantity {
  const conversion = UNIT_CONVERSIONS[quantity.unit];
  if (!conversion || quantity.amount < conversion.threshold) {
    return quantity;
  }
  return convertToLargestUnit({
    amount: quantity.amount / conversion.amountPerLargerUnit,
    unit: conversion.largerUnit,
  });
}

function getMetricIncrement(amount: number): number {
  if (amount < 10) return 1;
  if (amount < 100) return 5;
  if (amount < 500) return 10;
  if (amount < 1000) return 50;
  if (amount < 10_000) return 100;
  return 500;
}

function getRoundingIncrement({ amount, unit }: Quantity, isIndivisible: boolean): number {
  if (isMetricUnit(unit)) return getMetricIncrement(amount);
  if (isIndivisible || INDIVISIBLE_UNITS.includes(unit)) return 1;
  if (amount < 1) return 0.25;
  if (amount < 5) return 0.5;
  return 1;
}

/** Multiplies `quantity` by `factor` and rounds it to an amount that a cook can measure, never to zero. */
export function scaleQuantity(quantity: Quantity, factor: number, { isIndivisible = false } = {}): Quantity {
  const exact = convertToLargestUnit({ amount: quantity.amount * factor, unit: quantity.unit });
  const increment = getRoundingIncrement(exact, isIndivisible);
  const incrementCount = Math.max(1, Math.round(exact.amount / increment));
  return { amount: incrementCount * increment, unit: exact.unit };
}
