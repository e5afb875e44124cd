export const listMessages = {
  refresh: 'Обнови',
  offlineBanner: 'Нямаш връзка. Виждаш последно зареденото.',
  offlineDescription: 'Ще заредим списъка, щом връзката се върне.',
  errorTitle: 'Списъкът не се зареди',
} as const;
