import { PERSONALITY_UNLOCK_COUNT, type PersonalityType } from '@domain/journal/personality';
import { dishMessages } from './dish-messages';

interface PersonalityTexts {
  readonly name: string;
  /** `name` with a fixed line break, so that it wraps alike on every phone. */
  readonly cardTitle: string;
  readonly cardMotto: string;
  readonly description: string;
}

const types: Readonly<Record<PersonalityType, PersonalityTexts>> = {
  bulgarian_soul: {
    name: 'Българска душа',
    cardTitle: 'Българска\nдуша',
    cardMotto: 'Чубрицата не е подправка. Тя е светоглед.',
    description: 'Мериш на око, готвиш за цялата рода и знаеш, че със сирене всичко е вкусно. Баба се гордее с теб.',
  },
  comfort_champion: {
    name: 'Шампион по уют',
    cardTitle: 'Шампион\nпо уют',
    cardMotto: 'Няма лош ден. Има малка порция.',
    description:
      'При теб винаги нещо къкри или се запича. Лекуваш всичко с топла чиния, а допълнителното се подразбира.',
  },
  healthyish_icon: {
    name: 'Икона на уж здравословното',
    cardTitle: 'Икона на уж\nздравословното',
    cardMotto: 'Щом има магданоз, значи е салата.',
    description: 'Чинията ти е шарена, а съвестта – чиста. Вярваш в баланса: първо зеленото, после каквото дойде.',
  },
  fancy_fancy: {
    name: 'Фенси-шменси',
    cardTitle: 'Фенси-\nшменси',
    cardMotto: 'Аз не сипвам. Аз поднасям.',
    description: 'Хубавите чинии при теб не чакат гости. Дори вечерята във вторник има сос, украса и право на снимка.',
  },
  honest_explorer: {
    name: 'Откривателски дух',
    cardTitle: 'Откривателски\nдух',
    cardMotto: 'Един тиган ми стига за околосветско.',
    description: 'Откриваш голямото в простите неща. Три продукта, горещ тиган и филия за соса – другото е суета.',
  },
  balanced_foodie: {
    name: 'От всичко по малко',
    cardTitle: 'От всичко\nпо малко',
    cardMotto: 'Любимото ми ястие? Следващото.',
    description: 'Днес суши, утре боб. Никое настроение не те задържа дълго и точно затова на масата ти не е скучно.',
  },
};

export const personalityMessages = {
  types,
  title: 'Твоята личност',
  label: 'Кулинарната ти личност',
  unknown: 'Ще я видиш, щом заредим дневника',
  lockedTitle: 'Личността ти още къкри',
  lockedDescription: 'Има шест кулинарни личности. Коя е твоята, зависи от настроенията, с които готвиш.',
  formatRemainingCooks: (cookCount: number): string =>
    `Сготви още ${dishMessages.formatDishCount(PERSONALITY_UNLOCK_COUNT - cookCount)}, за да я отключиш`,
  formatProgress: (cookCount: number): string => `${cookCount} от ${PERSONALITY_UNLOCK_COUNT}`,
  share: 'Сподели картичката',
  card: {
    label: 'Моята кулинарна личност',
    invitation: 'А твоята коя е?',
    formatPercentage: (percentage: number): string => (percentage === 0 ? '<1%' : `${percentage}%`),
  },
} as const;
