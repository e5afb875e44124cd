import { randomInt } from 'node:crypto';

// Every noun is neuter, so each adjective agrees with it and the name implies no gender.
const ADJECTIVES = [
  'Гладно',
  'Весело',
  'Хрупкаво',
  'Пухкаво',
  'Сочно',
  'Любопитно',
  'Засмяно',
  'Препечено',
  'Пъргаво',
  'Апетитно',
  'Мечтателно',
  'Палаво',
];
const NOUNS = [
  'Кюфте',
  'Кебапче',
  'Геврече',
  'Картофче',
  'Доматче',
  'Хлебче',
  'Сиренце',
  'Бонбонче',
  'Морковче',
  'Кроасанче',
  'Козуначе',
  'Орехче',
];

export const DEFAULT_DISPLAY_NAMES = ADJECTIVES.flatMap((adjective) => NOUNS.map((noun) => `${adjective} ${noun}`));

/** Returns a random name. Other users see it, so it is not derived from the address. */
export function generateDisplayName(): string {
  return DEFAULT_DISPLAY_NAMES[randomInt(DEFAULT_DISPLAY_NAMES.length)] as string;
}
