import type { Decision } from '@domain/couples/decision';
import type { SessionEndReason } from '@domain/couples/session-expiry';
import { secondsInMinute } from 'date-fns/constants';
import { dishMessages } from './dish-messages';
import { formatCount } from './format-count';

function formatCodeValidity(remainingSeconds: number): string {
  if (remainingSeconds === 0) return 'Кодът изтече';
  return remainingSeconds < secondsInMinute
    ? `Важи още ${formatCount(remainingSeconds, 'секунда', 'секунди')}`
    : `Важи още ${formatCount(Math.round(remainingSeconds / secondsInMinute), 'минута', 'минути')}`;
}

function formatEnding(endReason: SessionEndReason, partnerName: string): string {
  const texts: Record<SessionEndReason, string> = {
    timeout: 'Двата часа за избор изтекоха.',
    user_left: 'Ти приключи избора.',
    partner_left: `${partnerName} приключи избора.`,
  };
  return texts[endReason];
}

/** The preposition „с“ becomes „със“ before „с“ and „з“. */
function formatWithName(name: string): string {
  return `${/^[сзsz]/i.test(name) ? 'със' : 'с'} ${name}`;
}

function formatMatchCount(matchCount: number): string {
  return formatCount(matchCount, 'съвпадение', 'съвпадения');
}

function formatDecisionSubtitle({ kind, dishIds }: Decision): string {
  if (kind === 'compromise') return 'Няма съвпадение, но има компромис';
  return dishIds.length === 1 ? 'И на двамата ви се хапва' : `Имате ${formatMatchCount(dishIds.length)}`;
}

export const couplesMessages = {
  subtitle: 'Край на „не знам, ти кажи“.',
  loadFailed: 'Изборът ви не се зареди',
  formatEnding,
  formatProgress: (count: number, totalCount: number): string => `${count} от ${totalCount}`,
  formatPartnerJoined: (partnerName: string): string => `${partnerName} е тук. Време е да избирате!`,
  formatNewMatches: (dishNames: readonly string[]): string =>
    `${dishNames.length === 1 ? 'Ново съвпадение' : 'Нови съвпадения'}: ${dishNames.join(', ')}`,
  formatDecisionTitle: ({ kind, partnerName }: Decision): string =>
    `${kind === 'match' ? 'Съвпадения' : 'Компромис'} ${formatWithName(partnerName)}`,
  formatShowAll: (matchCount: number): string => `Покажи всички (${matchCount})`,
  you: 'Ти',
  create: {
    title: 'Плъзгайте до съвпадение',
    formatDeckSize: (dishCount: number): string =>
      dishCount === 0 ? 'Няма от какво да избирате' : `Избирате от ${dishMessages.formatDishCount(dishCount)}`,
    mood: 'Настроение',
    anyMood: 'Всички',
    submit: 'Създай код',
    codeExpired: 'Кодът ти изтече, преди някой да го въведе. Създай нов.',
  },
  waiting: {
    title: 'Твоят код',
    status: 'Чакаме половинката ти…',
    share: 'Изпрати',
    formatCodeValidity,
    formatCodeLabel: (code: string): string => `Твоят код: ${code.split('').join(' ')}`,
    formatInvitation: (code: string, url: string): string =>
      `${code} е кодът ни в Хапка. Ела да изберем какво да хапнем: ${url}`,
  },
  join: {
    title: 'Имаш код?',
    invitationTitle: 'Имаш покана!',
    field: 'Код от половинката ти',
    submit: 'Присъедини се',
    incomplete: 'Въведи и четирите цифри.',
    replacementWarning: 'Ако се присъединиш, сегашният ви избор приключва.',
  },
  active: {
    formatTitle: (partnerName: string): string => `Избираш ${formatWithName(partnerName)}`,
    resume: 'Продължи',
    leave: 'Приключи',
    leaveTitle: 'Приключваме ли?',
    leaveDescription: 'Изборът спира и за двама ви. Съвпаденията досега остават тук.',
    leaveConfirm: 'Да, приключи',
  },
  deck: {
    like: 'Искам',
    skip: 'Пропусни',
    undo: 'Върни пропуснатото',
    likeStamp: 'Искам!',
    skipStamp: 'Не днес',
    formatCardLabel: (progressText: string): string => `Ястие ${progressText}`,
    noMatches: 'Още няма съвпадение',
    formatMatchCount,
    partnerStatuses: { connected: 'е тук', silent: 'не е на линия', unknown: 'може би е тук' },
    offline: 'Нямаш връзка. Пазим избора ти.',
    formatPartnerSilent: (partnerName: string): string => `${partnerName} не е на линия.`,
    finishedTitle: 'Това бяха всички',
    finishedDescription: 'Чакаме и половинката ти. Ако няма съвпадение, ще ви предложим компромис.',
    finishedWithMatchDescription: 'Половинката ти още избира, така че може да има и други съвпадения.',
    decidedTitle: 'Решено е!',
    decidedDescription: 'И двамата видяхте всички ястия.',
    endedTitle: 'Дотук с плъзгането',
    done: 'Готово',
  },
  decision: {
    titles: { match: 'Разбрахте се!', compromise: 'Решихме за вас' },
    formatSubtitle: formatDecisionSubtitle,
    cookIt: 'Да го сготвим',
    keepSwiping: 'Продължи да избираш',
  },
} as const;
