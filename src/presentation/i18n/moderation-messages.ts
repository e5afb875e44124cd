import { MAX_REPORT_COMMENT_LENGTH, type ReportReason } from '@domain/moderation/report';
import { formatCount } from './format-count';

const reasons: Readonly<Record<ReportReason, string>> = {
  spam: 'Спам или реклама',
  offensive: 'Обидно съдържание',
  not_food: 'Не е за храна',
  other: 'Друга причина',
};

export const moderationMessages = {
  reasons,
  formatAppeal: (contactEmail: string): string => `Ако е грешка, пиши ни на ${contactEmail}.`,
  report: {
    open: 'Подай сигнал или блокирай',
    title: 'Какво не е наред?',
    reasonRequired: 'Избери причина.',
    comment: 'Коментар (по желание)',
    commentPlaceholder: 'Ще го прочете само модератор',
    commentTooLong: `Съкрати коментара до ${MAX_REPORT_COMMENT_LENGTH} знака.`,
    submit: 'Изпрати сигнала',
    sentTitle: 'Благодарим ти',
    sentDescription: 'Модератор ще прегледа публикацията. Авторът няма да разбере кой е подал сигнала.',
    sentNotice: 'Получихме сигнала ти за тази публикация.',
    suspendedTitle: 'Сигналите ти са спрени',
    done: 'Готово',
  },
  blocking: {
    block: 'Блокирай автора',
    blockTitle: 'Да блокираме ли автора?',
    confirmBlock: 'Блокирай',
    listTitle: 'Блокирани потребители',
    unblock: 'Отблокирай',
    emptyTitle: 'Нямаш блокирани потребители',
    emptyDescription: 'Ако някой ти разваля апетита, блокирай го от знаменцето над публикацията му.',
    formatBlockHint: (name: string): string => `Без повече публикации от ${name}`,
    formatBlockDescription: (name: string): string =>
      `Няма да виждаш публикациите и рецептите на ${name}. Авторът няма да разбере, а отблокирането е в профила ти.`,
    formatBlocked: (name: string): string => `Блокирахме ${name}`,
    formatUnblocked: (name: string): string => `Отблокирахме ${name}`,
  },
  suspension: {
    title: 'Публикуването ти е спряно',
    description: 'Заради нарушение на правилата не можеш да публикуваш и да подаваш сигнали. Всичко друго работи.',
  },
  queue: {
    title: 'Модерация',
    subtitle: 'Сигнали, скрити публикации и спрени автори',
    tabs: { reportedPosts: 'Сигнали', hiddenPosts: 'Скрити', suspendedUsers: 'Спрени' },
    emptyStates: {
      reportedPosts: { title: 'Всичко е прегледано', description: 'Няма сигнали, които да чакат решение.' },
      hiddenPosts: { title: 'Няма скрити публикации', description: 'Оттук се връща скритото по грешка.' },
      suspendedUsers: { title: 'Няма спрени автори', description: 'Оттук се връща правото да публикуват.' },
    },
    forbiddenTitle: 'Само за модератори',
    forbiddenDescription: 'Профилът ти вече няма тази роля.',
    hide: 'Скрий',
    hidden: 'Публикацията е скрита',
    restore: 'Възстанови',
    keep: 'Остави я',
    restored: 'Публикацията се вижда от всички',
    stillVisible: 'Още се вижда',
    autoHidden: 'Скрита автоматично',
    suspend: 'Спри автора',
    suspendTitle: 'Да спрем ли автора?',
    confirmSuspend: 'Спри',
    authorSuspended: 'Авторът е спрян',
    reinstate: 'Пусни пак',
    formatReportCount: (reportCount: number): string => formatCount(reportCount, 'сигнал', 'сигнала'),
    formatComment: (comment: string): string => `„${comment}“`,
    formatSuspendDescription: (name: string): string =>
      `${name} няма да може да публикува, да редактира и да подава сигнали. Досегашните публикации остават, докато не ги скриеш.`,
    formatSuspended: (name: string): string => `${name} вече не може да публикува`,
    formatReinstated: (name: string): string => `${name} отново може да публикува`,
  },
} as const;
