import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@domain/auth/sign-in-code';
import { MAX_DISPLAY_NAME_LENGTH, MIN_DISPLAY_NAME_LENGTH } from '@domain/auth/user';

/** Why an account is needed, by the feature that asks for one. */
const reasons = {
  cookLog: { title: 'Запиши го в дневника', description: 'Влез, за да запишеш сготвеното в дневника си.' },
  journal: {
    title: 'Дневникът ти чака',
    description: 'Влез, за да записваш какво готвиш и да отключиш кулинарната си личност.',
  },
  couples: { title: 'Изберете заедно', description: 'Влез, за да свържем твоя телефон с този на половинката ти.' },
  feed: { title: 'Какво хапват другите?', description: 'Влез, за да разглеждаш публикации и да запазваш рецепти.' },
  profile: {
    title: 'С профил е по-вкусно',
    description: 'Влез, за да си водиш дневник, да избираш за двама и да споделяш какво хапваш.',
  },
} as const;

export type SignInReason = keyof typeof reasons;

export const authMessages = {
  reasons,
  signIn: 'Влез',
  address: {
    title: 'Влез в Хапка',
    description: 'Без пароли: ще ти изпратим еднократен код.',
    field: 'Имейл или мобилен номер',
    placeholder: 'ime@primer.bg или 0888…',
    required: 'Въведи имейл или мобилен номер.',
    submit: 'Изпрати ми код',
    skip: 'Продължи без профил',
  },
  code: {
    title: 'Въведи кода',
    formatDescription: (address: string): string =>
      `Изпратихме го на ${address}. Важи ${SIGN_IN_CODE_LIFETIME_MINUTES} минути.`,
    field: 'Код за вход',
    incomplete: `Кодът е от ${SIGN_IN_CODE_LENGTH} цифри.`,
    submit: 'Потвърди',
    resend: 'Изпрати нов код',
    formatResendCountdown: (remainingSeconds: number): string => `Нов код след ${remainingSeconds} сек`,
    resent: 'Изпратихме нов код',
  },
  name: {
    title: 'Как да ти казваме?',
    description: 'Името се вижда в публикациите ти и когато избирате за двама.',
    field: 'Име',
    invalid: `Името трябва да е от ${MIN_DISPLAY_NAME_LENGTH} до ${MAX_DISPLAY_NAME_LENGTH} знака.`,
    submit: 'Готово',
    skip: 'По-късно',
    formatNewProfileNotice: (address: string): string =>
      `Това е нов профил за ${address}. Имейлът и номерът водят към отделни профили.`,
    useAnotherAddress: 'Имаш профил? Влез по друг начин',
  },
  profile: {
    editName: 'Промени името',
    nameSaved: 'Името е сменено',
    signOut: 'Излез',
    signOutTitle: 'Излизаш ли от профила?',
    signOutDescription: 'За да влезеш отново, ще ти трябва нов код.',
    confirmSignOut: 'Да, излез',
  },
} as const;
