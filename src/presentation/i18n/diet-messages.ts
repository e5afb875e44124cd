import type { DietKey } from '@domain/dishes/diet';
import type { RestrictiveSettings } from '@domain/dishes/dish-preferences';

const options: Readonly<Record<DietKey, { readonly label: string; readonly hint: string }>> = {
  vegetarian: { label: 'Вегетарианско', hint: 'Без месо, риба и морски дарове' },
  fasting: { label: 'Постно', hint: 'Без месо, риба, млечни и яйца' },
  no_pork: { label: 'Без свинско', hint: 'Включително бекон и кайма смес' },
  no_seafood: { label: 'Без риба и морски дарове', hint: 'Включително рибен сос' },
  no_dairy: { label: 'Без млечни', hint: 'Без мляко, сирена, сметана и масло' },
  no_gluten: { label: 'Без глутен', hint: 'Без пшеница, ечемик, ръж и овес' },
};

const quoteDiet = (diet: DietKey): string => `„${options[diet].label}“`;

function formatRelaxationAdvice({ diets, hasHiddenDishes }: RestrictiveSettings): string {
  const dietLabels = diets.map(quoteDiet).join(' или ');
  const actions = [diets.length > 0 && `изключи ${dietLabels}`, hasHiddenDishes && 'върни някое от скритите ястия'];
  return `За да има какво да ти предложим, ${actions.filter(Boolean).join(' или ')}.`;
}

export const dietMessages = {
  options,
  formatRelaxationAdvice,
  title: 'Какво не ядеш',
  description: 'Важи за предложенията и за избора за двама. Остава само на този телефон.',
  disclaimer:
    'Режимите важат за нашите рецепти, а не за ястията в заведенията. При алергия винаги питай и чети етикетите.',
  offer: { title: 'Не ядеш нещо?', hint: 'Кажи ни и ще го пропускаме', dismiss: 'Не сега' },
  emptyTitle: 'Нищо не пасва на настройките ти',
  changeSettings: 'Промени настройките',
  formatActiveDiet: (diet: DietKey): string => `Включен режим: ${options[diet].label}`,
  formatSummary: (diets: readonly DietKey[]): string =>
    diets.length === 0 ? 'Ядеш всичко' : diets.map((diet) => options[diet].label).join(', '),
  formatConflict: (diets: readonly DietKey[]): string =>
    `Тази рецепта не пасва на режима ти: ${diets.map(quoteDiet).join(', ')}.`,
  hidden: {
    title: 'Скрити ястия',
    empty: 'Ако някое предложение не е за теб, скрий го с бутона със зачеркнато око. Оттук ще можеш да го върнеш.',
    formatRestore: (dishName: string): string => `Върни в предложенията: ${dishName}`,
  },
} as const;
