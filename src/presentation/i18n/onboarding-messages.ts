export const onboardingMessages = {
  slides: {
    moods: {
      title: 'Край на чуденето какво да ядеш',
      description: 'Избираш настроение, а Хапка избира ястието. Сготви го по рецептата или го намери наблизо.',
    },
    couples: {
      title: 'Разберете се за минута',
      description: 'Всеки избира ястия на своя телефон. Харесате ли едно и също, вечерята е решена.',
    },
    journal: {
      title: 'Открий кулинарната си личност',
      description: 'Записвай какво готвиш, виж какво казва това за теб и надникни в чиниите на другите.',
    },
  },
  skip: 'Пропусни',
  next: 'Напред',
  start: 'Да започваме',
  formatPosition: (slideNumber: number, slideCount: number): string => `Стъпка ${slideNumber} от ${slideCount}`,
} as const;
