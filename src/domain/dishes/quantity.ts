type MetricUnit = 'g' | 'ml';
type KitchenUnit =
  'pinch' | 'tsp' | 'tbsp' | 'cup' | 'piece' | 'clove' | 'head' | 'bunch' | 'stalk' | 'slice' | 'sheet';

export type Unit = MetricUnit | KitchenUnit;

export interface Quantity {
  readonly amount: number;
  readonly unit: Unit;
}

const METRIC_LABELS: Record<MetricUnit, { base: string; thousand: string }> = {
  g: { base: 'г', thousand: 'кг' },
  ml: { base: 'мл', thousand: 'л' },
};

// After a number, a masculine noun takes its count form („2 стръка“), not its plural („стръкове“).
const KITCHEN_LABELS: Record<KitchenUnit, { singular: string; counted: string }> = {
  pinch: { singular: 'щипка', counted: 'щипки' },
  tsp: { singular: 'ч.л.', counted: 'ч.л.' },
  tbsp: { singular: 'с.л.', counted: 'с.л.' },
  cup: { singular: 'чаена чаша', counted: 'чаени чаши' },
  piece: { singular: 'бр.', counted: 'бр.' },
  clove: { singular: 'скилидка', counted: 'скилидки' },
  head: { singular: 'глава', counted: 'глави' },
  bunch: { singular: 'връзка', counted: 'връзки' },
  stalk: { singular: 'стрък', counted: 'стръка' },
  slice: { singular: 'филия', counted: 'филии' },
  sheet: { singular: 'лист', counted: 'листа' },
};

const FRACTION_GLYPHS: Record<number, string> = { 0.25: '¼', 0.5: '½', 0.75: '¾' };

export function isMetricUnit(unit: Unit): unit is MetricUnit {
  return unit === 'g' || unit === 'ml';
}

function formatMetricQuantity(amount: number, unit: MetricUnit): string {
  const { base, thousand } = METRIC_LABELS[unit];
  if (amount < 1000) {
    return `${amount} ${base}`;
  }
  return `${String(amount / 1000).replace('.', ',')} ${thousand}`;
}

function formatKitchenQuantity(amount: number, unit: KitchenUnit): string {
  const { singular, counted } = KITCHEN_LABELS[unit];
  const integerPart = amount < 1 ? '' : Math.floor(amount);
  const fractionPart = FRACTION_GLYPHS[amount % 1] ?? '';
  return `${integerPart}${fractionPart} ${amount <= 1 ? singular : counted}`;
}

/** Formats a quantity that `scaleQuantity` has rounded: „250 г“, „1,5 кг“, „½ връзка“, „3 скилидки“. */
export function formatQuantity({ amount, unit }: Quantity): string {
  return isMetricUnit(unit) ? formatMetricQuantity(amount, unit) : formatKitchenQuantity(amount, unit);
}
