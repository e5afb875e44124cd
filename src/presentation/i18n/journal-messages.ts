import { findDish } from '@domain/dishes/catalogue/dishes';
import { MAX_NOTE_LENGTH } from '@domain/journal/cook-entry';
import type { IsoWeekday, WeekCookCount } from '@domain/journal/journal-statistics';
import { countDaysBetween, parseLocalDate, type LocalDate } from '@domain/platform/local-date';
import { format } from 'date-fns/format';
import { bg } from 'date-fns/locale/bg';
import { dishMessages } from './dish-messages';
import { formatCount } from './format-count';
import { personalityMessages } from './personality-messages';

const weekdays: Readonly<Record<IsoWeekday, string>> = {
  1: 'в понеделник',
  2: 'във вторник',
  3: 'в сряда',
  4: 'в четвъртък',
  5: 'в петък',
  6: 'в събота',
  7: 'в неделя',
};

function formatDate(date: LocalDate, pattern: string): string {
  return format(parseLocalDate(date), pattern, { locale: bg });
}

function formatDayAndMonth(date: LocalDate, currentDate: LocalDate): string {
  const isCurrentYear = parseLocalDate(date).getFullYear() === parseLocalDate(currentDate).getFullYear();
  return formatDate(date, isCurrentYear ? 'd MMMM' : 'd MMMM y г.');
}

function findRelativeDayName(date: LocalDate, currentDate: LocalDate): string | undefined {
  return ['днес', 'вчера'][countDaysBetween(date, currentDate)];
}

export const journalMessages = {
  personality: personalityMessages,
  formatDishName: (dishId: string): string => findDish(dishId)?.name ?? 'Ястие от по-нова версия',
  formatDayHeading: (date: LocalDate, currentDate: LocalDate): string =>
    findRelativeDayName(date, currentDate) ?? `${formatDate(date, 'EEEE')}, ${formatDayAndMonth(date, currentDate)}`,
  formatLastCook: (date: LocalDate, currentDate: LocalDate): string =>
    `Последно сготвено ${findRelativeDayName(date, currentDate) ?? `на ${formatDayAndMonth(date, currentDate)}`}`,
  formatQuotedNote: (note: string): string => `„${note}“`,
  addEntry: 'Запиши ястие',
  logDishTitle: 'Какво сготви?',
  editHint: 'Отваря записа за промяна или изтриване',
  unsynced: 'Чака синхронизация',
  added: 'Записано в дневника',
  edited: 'Записът е запазен',
  deleted: 'Записът е изтрит',
  loadFailed: 'Дневникът не се зареди',
  empty: {
    title: 'Още нищо не е сготвено',
    description: 'Натисни „Сготвих го“ на някое ястие и то ще се появи тук.',
    action: 'Избери ястие',
  },
  unrestored: {
    title: 'Дневникът още не е зареден',
    description: 'Междувременно можеш да записваш нови ястия.',
  },
  sync: {
    offline: 'Нямаш връзка, но дневникът работи и без нея.',
    failed: 'Синхронизацията не успя. Всичко е запазено на телефона и ще опитаме пак.',
    notRestored: 'Ако имаш записи от друг телефон, ще се появят, щом се свържем със сървъра.',
    formatSignOutNotice: (changeCount: number): string =>
      `${formatCount(changeCount, 'промяна в дневника още не е синхронизирана', 'промени в дневника още не са синхронизирани')}. Пазим всичко на този телефон и ще го изпратим, щом влезеш пак от него.`,
  },
  form: {
    rating: 'Как се получи?',
    note: 'Бележка',
    notePlaceholder: 'Какво да запомниш за следващия път?',
    noteTooLong: `Съкрати бележката до ${MAX_NOTE_LENGTH} знака.`,
    date: 'Дата',
    today: 'Днес',
    yesterday: 'Вчера',
    futureDate: 'Датата не може да е в бъдещето.',
    formatPickerDate: (date: LocalDate): string => formatDate(date, 'd.MM.y г.'),
    confirmDate: 'Готово',
    mood: 'Настроение',
    invalid: 'Поправи отбелязаното поле, за да запазиш.',
    delete: 'Изтрий',
    discardQuestion: 'Въведеното не е запазено. Да го изхвърлим ли?',
    discard: 'Изхвърли',
    keepEditing: 'Не, остави го',
  },
  statistics: {
    topMood: 'Любимо настроение',
    topWeekday: 'Най-често готвиш',
    weekdays,
    topDishes: 'Любими ястия',
    formatCookCount: (cookCount: number): string => formatCount(cookCount, 'път', 'пъти'),
    weeklyChart: 'Сготвено по седмици',
    formatWeekTick: (weekStartDate: LocalDate): string => formatDate(weekStartDate, 'd.MM'),
    describeWeek: ({ weekStartDate, cookCount }: WeekCookCount): string =>
      `Седмицата от ${formatDate(weekStartDate, 'd MMMM')}: ${dishMessages.formatDishCount(cookCount)}`,
  },
} as const;
