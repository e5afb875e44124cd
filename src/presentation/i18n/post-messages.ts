import type { HiddenReason, Post } from '@domain/posts/post';
import { formatCount } from './format-count';

const hiddenStates: Readonly<Record<HiddenReason, { readonly label: string; readonly description: string }>> = {
  reports: {
    label: 'В процес на проверка',
    description: 'Получихме сигнали за публикацията. Докато модератор я прегледа, другите не я виждат.',
  },
  moderator: { label: 'Скрита от модератор', description: 'Модератор скри публикацията, защото нарушава правилата.' },
};

export const postMessages = {
  hiddenStates,
  newPost: 'Нова публикация',
  hasRecipe: 'С рецепта',
  formatPlace: ({ venueName, city }: Post): string => `${venueName ?? 'Вкъщи'} · ${city}`,
  formatProvince: (province: string): string => `обл. ${province}`,
  feed: {
    cityField: 'Търси по град',
    allCuisines: 'Всички',
    emptyTitle: 'Тук още няма публикации — нека първата е твоя',
    publishFirst: 'Сподели какво хапваш',
    clearFilters: 'Покажи всички',
    formatFreeTextSearch: (name: string): string => `Търси „${name}“`,
    freeTextHint: 'Село или град в чужбина',
  },
  detail: {
    title: 'Публикация',
    edit: 'Редактирай публикацията',
    delete: 'Изтрий публикацията',
    deleteTitle: 'Да изтрием ли публикацията?',
    deleteDescription: 'Публикацията и снимките ѝ ще изчезнат завинаги, също и от запазените рецепти на другите.',
    confirmDelete: 'Изтрий',
    deleted: 'Публикацията е изтрита',
    deletionQueued: 'Ще изтрием публикацията, щом имаш връзка',
    unavailableTitle: 'Тази публикация вече я няма',
    unavailableDescription: 'Изтрита е или е скрита за проверка.',
    leave: 'Обратно към списъка',
    photos: 'Снимки',
    previousPhoto: 'Предишна снимка',
    nextPhoto: 'Следваща снимка',
    formatPhotoCounter: (photoNumber: number, photoCount: number): string => `${photoNumber} от ${photoCount}`,
  },
  myPosts: {
    title: 'Моите публикации',
    emptyTitle: 'Още нямаш публикации',
    emptyDescription: 'Следващия път снимай, преди да изядеш доказателствата.',
  },
  savedRecipes: {
    title: 'Запазени рецепти',
    save: 'Запази рецептата',
    remove: 'Махни от запазените',
    swipeAction: 'Махни',
    saved: 'Рецептата те чака в профила ти',
    emptyTitle: 'Още нямаш запазени рецепти',
    emptyDescription: 'Запази рецепта от публикация и ще я имаш тук, дори без интернет.',
    openFeed: 'Разгледай публикациите',
    formatCount: (recipeCount: number): string => formatCount(recipeCount, 'рецепта', 'рецепти'),
    formatAuthor: (authorName: string): string => `от ${authorName}`,
    formatRemove: (dishName: string): string => `Махни от запазените: ${dishName}`,
    formatRemoved: (dishName: string): string => `Махнахме от запазените: ${dishName}`,
  },
} as const;
