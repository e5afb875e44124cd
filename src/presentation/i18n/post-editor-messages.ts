import { MAX_SERVINGS, MIN_SERVINGS } from '@domain/dishes/recipe';
import * as limits from '@domain/posts/post';
import type { PostFormIssue } from '@domain/posts/post-form';

const issues: Readonly<Record<PostFormIssue, string>> = {
  photo_required: 'Добави поне една снимка.',
  too_many_photos: `Остави най-много ${limits.MAX_PHOTO_COUNT} снимки.`,
  dish_name_length: `Името на ястието трябва да е от ${limits.MIN_DISH_NAME_LENGTH} до ${limits.MAX_DISH_NAME_LENGTH} знака.`,
  cuisine_required: 'Избери кухня.',
  rating_required: 'Дай оценка от 1 до 5 звезди.',
  venue_required: 'Напиши името на заведението.',
  venue_too_long: `Името на заведението може да е до ${limits.MAX_VENUE_NAME_LENGTH} знака.`,
  city_required: 'Напиши град или село.',
  city_too_long: `Името на града може да е до ${limits.MAX_CITY_LENGTH} знака.`,
  text_too_long: `Съкрати текста до ${limits.MAX_POST_TEXT_LENGTH} знака.`,
  ingredients_required: 'Добави и продуктите на рецептата.',
  too_many_ingredients: `Продуктите може да са най-много ${limits.MAX_INGREDIENT_COUNT}.`,
  ingredient_too_long: `Пиши всеки продукт на нов ред, до ${limits.MAX_INGREDIENT_LENGTH} знака.`,
  steps_required: 'Добави и стъпките на рецептата.',
  too_many_steps: `Стъпките може да са най-много ${limits.MAX_STEP_COUNT}.`,
  step_too_long: `Пиши всяка стъпка на нов ред, до ${limits.MAX_STEP_LENGTH} знака.`,
  servings_out_of_range: `Напиши брой порции от ${MIN_SERVINGS} до ${MAX_SERVINGS}.`,
};

const placeTypes: Readonly<Record<limits.PlaceType, string>> = { home: 'Вкъщи', venue: 'В заведение' };

export const postEditorMessages = {
  issues,
  placeTypes,
  editTitle: 'Редакция',
  publish: 'Публикувай',
  saveChanges: 'Запази промените',
  published: 'Публикувано. Да ти е сладко!',
  changesSaved: 'Промените са запазени',
  unavailableTitle: 'Публикуването още не е достъпно',
  unavailableDescription: 'Дотогава можеш да разглеждаш публикациите и да запазваш рецепти.',
  acknowledge: 'Разбрах',
  writingPost: 'Записваме публикацията…',
  formatUploadProgress: (photoNumber: number, photoCount: number): string =>
    `Качваме снимка ${photoNumber} от ${photoCount}…`,
  photos: {
    camera: 'Снимай',
    gallery: 'Галерия',
    cover: 'Корица',
    emptyTitle: 'Покажи чинията',
    emptyHint: `От ${limits.MIN_PHOTO_COUNT} до ${limits.MAX_PHOTO_COUNT} снимки`,
    coverHint: 'Докосни снимка, за да стане корица.',
    openSettings: 'Отвори настройките',
    formatMakeCover: (photoNumber: number): string => `Направи снимка ${photoNumber} корица`,
    formatRemove: (photoNumber: number): string => `Махни снимка ${photoNumber}`,
  },
  dishName: { label: 'Ястие', placeholder: 'Например: Тройка кебапчета' },
  cuisine: 'Кухня',
  rating: 'Оценка',
  placeType: 'Къде го хапна?',
  venueName: { label: 'Заведение', placeholder: 'Например: Механа „Чардака“' },
  city: { label: 'Град или село', placeholder: 'Например: Пловдив' },
  text: { label: 'Как беше? (по желание)', placeholder: 'Струваше ли си? Какво да знаят другите?' },
  recipe: {
    title: 'Рецепта',
    add: 'Добави рецепта',
    hint: 'По желание. Напиши я или я постави – ние ще махнем номерацията и тиретата.',
    ingredients: { label: 'Продукти, по един на ред', placeholder: '500 г кайма\n1 глава лук' },
    steps: { label: 'Стъпки, по една на ред', placeholder: 'Нарежи лука на ситно.\nОмеси го с каймата.' },
    servings: { label: 'Порции (по желание)', placeholder: 'Например: 4' },
  },
  draft: {
    newPost: 'Чернова',
    edit: 'Незапазена редакция',
    failed: 'Не е публикувано',
    pending: 'Публикува се',
    notStored: 'Черновата не се записва на телефона. Не затваряй Хапка, преди да публикуваш.',
    untitled: 'Без име',
    openHint: 'Отваря черновата',
    resume: 'Продължи',
    discard: 'Изхвърли',
    discardTitle: 'Да изхвърлим ли черновата?',
    discardDescription: 'Написаното и снимките в тази чернова ще се загубят.',
    discardEditDescription: 'Незапазените промени ще се загубят. Публикацията остава.',
    discardSentDescription:
      'Написаното и снимките ще се загубят. Ако публикацията все пак е излязла, ще изтрием и нея.',
    confirmDiscard: 'Да, изхвърли',
  },
} as const;
