import type { AppError, AppErrorCode, InvalidAddressCause } from '@core/app-error';
import { MAX_PHOTO_COUNT } from '@domain/posts/post';
import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import { formatCount } from './format-count';

const ERROR_TEXTS: Readonly<Record<AppErrorCode, string>> = {
  invalid_argument: 'Нещо във въведеното не е наред. Провери го и опитай пак.',
  unauthenticated: 'Входът ти вече не важи. Излез и влез отново.',
  forbidden: 'Нямаш права за това действие.',
  rate_limited: 'Твърде много опити.',
  invalid_address: 'Това не прилича на имейл или мобилен номер.',
  address_locked: 'Входът е заключен заради пет грешни кода.',
  delivery_failed: 'Не успяхме да изпратим кода. Провери адреса и опитай пак.',
  wrong_code: 'Кодът е грешен. Провери последното съобщение.',
  code_expired: 'Този код вече не важи. Поискай нов.',
  no_code_available: 'Всички кодове са заети. Опитай пак след малко.',
  no_common_dishes:
    'Няма ястие, което да става и за двама ви. Изключете някой режим, върнете скрити ястия или сменете настроението.',
  code_not_found: 'Кодът не е намерен',
  session_full: 'С този код вече избират двама',
  own_code: 'Това е твоят код. Дай го на половинката си.',
  session_expired: 'Този избор за двама вече приключи.',
  post_not_found: 'Тази публикация вече я няма.',
  offline: 'Няма връзка със сървъра. Провери интернета и опитай пак.',
  timeout: 'Сървърът се бави. Провери връзката и опитай пак.',
  storage_failed: 'Не успяхме да го запишем на телефона. Освободи място и опитай пак.',
  storage_unreadable: 'Не успяхме да прочетем записаното на телефона. Рестартирай или обнови приложението.',
  share_failed: 'Споделянето не се получи. Опитай пак.',
  map_unavailable: 'Не успяхме да отворим нито карта, нито браузър.',
  camera_permission_denied: 'За да снимаш ястието, разреши достъп до камерата от настройките.',
  gallery_permission_denied: 'За да избереш снимка, разреши достъп до галерията от настройките.',
  camera_unavailable: 'Камерата не се отваря. Избери снимка от галерията.',
  photo_too_large: 'Всяка снимка трябва да е под 10 MB.',
  photo_unreadable: 'Не успяхме да отворим снимката. Избери друга.',
  too_many_photos: `Събират се до ${MAX_PHOTO_COUNT} снимки, затова не добавихме останалите.`,
  upload_failed: 'Снимките не се качиха. Провери връзката и опитай пак.',
  media_store_unavailable: 'Публикуването още не е достъпно.',
  photo_removal_failed: 'Не успяхме да изтрием всичките ти снимки. Провери връзката и опитай пак.',
  mail_unavailable: 'Не намерихме приложение за имейл. Пиши ни от браузъра или от друго устройство.',
  unexpected: 'Нещо се обърка. Опитай пак.',
};

const INVALID_ADDRESS_TEXTS: Readonly<Record<InvalidAddressCause, string>> = {
  malformed: ERROR_TEXTS.invalid_address,
  landline: 'Това е стационарен номер и не получава SMS. Въведи мобилен номер или имейл.',
  unsupported_country: 'Не изпращаме SMS до тази държава. Влез с имейл.',
};

export function describeError({ code, cause, retryAfterSeconds }: AppError): string {
  const text = cause ? INVALID_ADDRESS_TEXTS[cause] : ERROR_TEXTS[code];
  return retryAfterSeconds === undefined ? text : `${text} Опитай пак след ${formatDelay(retryAfterSeconds)}.`;
}

function formatDelay(seconds: number): string {
  if (seconds < secondsInMinute) return formatCount(seconds, 'секунда', 'секунди');
  if (seconds <= secondsInHour) return formatCount(Math.ceil(seconds / secondsInMinute), 'минута', 'минути');
  return formatCount(Math.ceil(seconds / secondsInHour), 'час', 'часа');
}
