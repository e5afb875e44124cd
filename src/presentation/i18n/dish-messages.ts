import type { CuisineKey } from '@domain/dishes/cuisine';
import type { HolidayKey } from '@domain/dishes/holiday';
import type { MoodKey } from '@domain/dishes/mood';
import { minutesInHour } from 'date-fns/constants';
import { formatCount } from './format-count';

const moods: Readonly<Record<MoodKey, { readonly label: string; readonly hint: string }>> = {
  healthyish: { label: 'Уж здравословно', hint: 'Има нещо зелено, значи се брои' },
  fancy: { label: 'Изискано', hint: 'Днес вадим хубавите чинии' },
  honest: { label: 'Без преструвки', hint: 'Просто, сито и без украса' },
  comfort: { label: 'За душата', hint: 'Прегръдка, но с лъжица' },
  bulgarian: { label: 'Българско', hint: 'Баба би одобрила' },
};

const cuisines: Readonly<Record<CuisineKey, string>> = {
  bulgarian: 'Българска',
  italian: 'Италианска',
  japanese: 'Японска',
  greek: 'Гръцка',
  turkish: 'Турска',
  balkan: 'Балканска',
  american: 'Американска',
  chinese: 'Китайска',
  french: 'Френска',
  mexican: 'Мексиканска',
  indian: 'Индийска',
  spanish: 'Испанска',
  middle_eastern: 'Близкоизточна',
  asian: 'Азиатска',
  other: 'Друга',
};

const holidays: Readonly<Record<HolidayKey, { readonly name: string; readonly description: string }>> = {
  nikulden: { name: 'Никулден', description: 'На трапезата има риба, а люспа от шарана отива в портфейла.' },
  christmas_eve: { name: 'Бъдни вечер', description: 'Нечетен брой постни ястия и питка с паричка.' },
  christmas: { name: 'Коледа', description: 'Постът свърши. Време е за блажното.' },
  new_year: { name: 'Нова година', description: 'Богата трапеза и баница с късмети в полунощ.' },
  sirni_zagovezni: { name: 'Сирни заговезни', description: 'Прошка, сирене, яйца и бяла халва преди поста.' },
  palm_sunday: { name: 'Цветница', description: 'Насред поста рибата е позволена.' },
  easter: { name: 'Великден', description: 'Първо се чукат яйцата, после идва всичко останало.' },
  gergyovden: { name: 'Гергьовден', description: 'Агнешко, зелена салата и много именици.' },
};

function formatDuration(durationMinutes: number): string {
  const hours = Math.floor(durationMinutes / minutesInHour);
  const minutes = durationMinutes % minutesInHour;
  if (hours === 0) return `${minutes} мин`;
  return minutes === 0 ? `${hours} ч` : `${hours} ч ${minutes} мин`;
}

function formatHolidayCountdown(holiday: HolidayKey, remainingDayCount: number): string {
  const time = ['Днес', 'Утре'][remainingDayCount] ?? `След ${remainingDayCount} дни`;
  return `${time} е ${holidays[holiday].name}`;
}

export const dishMessages = {
  moods,
  cuisines,
  holidays,
  formatDuration,
  formatHolidayCountdown,
  formatCuisine: (cuisine: CuisineKey): string => `${cuisine === 'other' ? 'Световна' : cuisines[cuisine]} кухня`,
  formatDishCount: (dishCount: number): string => formatCount(dishCount, 'ястие', 'ястия'),
  whereNearby: 'Къде наблизо',
  cookedIt: 'Сготвих го',
  viewRecipe: 'Виж рецептата',
  home: {
    title: 'Какво ти се хапва?',
    subtitle: 'Ти казваш настроението, ние решаваме.',
  },
  suggestion: {
    another: 'Друго',
    hide: 'Не ми го предлагай повече',
    formatHidden: (dishName: string): string => `Няма да ти предлагаме повече: ${dishName}`,
  },
  recipe: {
    title: 'Рецепта',
    ingredients: 'Продукти',
    steps: 'Приготвяне',
    share: 'Сподели рецептата',
    decreaseServings: 'По-малко порции',
    increaseServings: 'Повече порции',
    formatServings: (servings: number): string => formatCount(servings, 'порция', 'порции'),
    formatScalingNote: (servings: number): string =>
      `Времето и съдовете са за ${formatCount(servings, 'порция', 'порции')}, затова наглеждай ястието.`,
    shareSignature: 'Рецепта от Хапка',
  },
  search: {
    title: 'Търси ястие',
    field: 'Ястие или продукт',
    emptyTitle: 'Не намерихме такова ястие',
    emptyDescription: 'Опитай с по-кратка дума или с продукт, например „тиквички“.',
  },
} as const;
