import { formatCount } from './format-count';

export const commonMessages = {
  appName: 'Хапка',
  back: 'Назад',
  close: 'Затвори',
  cancel: 'Отказ',
  save: 'Запази',
  retry: 'Опитай пак',
  undo: 'Върни',
  clear: 'Изчисти',
  loading: 'Зарежда се…',
  offline: 'Нямаш връзка с интернет',
  tabs: { home: 'Начало', couples: 'За двама', journal: 'Дневник', feed: 'Публикации', profile: 'Профил' },
  crash: { title: 'Нещо загоря', description: 'Приложението се спъна, но записаното от теб е на сигурно място.' },
  formatCharacterCount: (length: number, limit: number): string => `${length} / ${limit}`,
  formatRating: (rating: number): string => `Оценка ${rating} от 5`,
  formatStarCount: (starCount: number): string => formatCount(starCount, 'звезда', 'звезди'),
} as const;
