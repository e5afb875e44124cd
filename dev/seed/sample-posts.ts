import type { TEST_LOGINS } from './test-logins';

export interface SamplePost {
  readonly author: keyof typeof TEST_LOGINS;
  /** The images of these dishes are the photos. The first dish gives the name, the cuisine and the recipe. */
  readonly dishIds: readonly [string, ...string[]];
  readonly rating: number;
  /** Without a venue the meal was cooked at home, and the post has a recipe. The venues are invented. */
  readonly location: readonly [city: string, venueName?: string];
  readonly text: string;
}

/** Newest first. */
export const SAMPLE_POSTS: readonly SamplePost[] = [
  {
    author: 'mira',
    dishIds: ['kebapcheta', 'shopska-salata', 'tarator'],
    rating: 5,
    location: ['Пловдив', 'Механа „Чардака“'],
    text: 'Тройка с гарнитура, както си му е редът. Лютеницата е домашна и го знаят.',
  },
  {
    author: 'radost',
    dishIds: ['banitsa'],
    rating: 5,
    location: ['Габрово'],
    text: 'Корите са купешки, но на никого не казвайте. Внуците изядоха тавата за десет минути.',
  },
  {
    author: 'nikola',
    dishIds: ['sushi', 'maki-s-avokado'],
    rating: 4,
    location: ['София', 'Суши бар „Кои“'],
    text: 'Сьомгата се топи, оризът е точно колкото трябва. В петък вечер си запази маса.',
  },
  {
    author: 'georgi',
    dishIds: ['pizza-margherita', 'bruschetta'],
    rating: 5,
    location: ['Пловдив', 'Пицария „Две тепета“'],
    text: 'Тесто с балончета и босилек от саксията на прозореца. Изядох и коричките.',
  },
  {
    author: 'elitsa',
    dishIds: ['shakshuka'],
    rating: 5,
    location: ['Варна'],
    text: 'Неделна закуска направо от тигана. Хлябът свърши преди соса.',
  },
  {
    author: 'boyan',
    dishIds: ['shkembe-chorba'],
    rating: 5,
    location: ['Русе', 'Закусвалня „Дунав“'],
    text: 'В седем сутринта, с много чесън. Върна ме към живота.',
  },
  {
    author: 'mira',
    dishIds: ['musaka'],
    rating: 4,
    location: ['Пловдив'],
    text: 'Първата ми мусака без обаждане до мама. Заливката стана от втория опит.',
  },
  {
    author: 'nikola',
    dishIds: ['ramen', 'gyoza'],
    rating: 5,
    location: ['София', 'Рамен бар „Мисо“'],
    text: 'Бульонът ври дванайсет часа и си личи. Сърбането е позволено.',
  },
  {
    author: 'radost',
    dishIds: ['bob-chorba'],
    rating: 5,
    location: ['Смилян'],
    text: 'Със смилянски боб и джоджен от двора. Утре ще е още по-хубава.',
  },
  {
    author: 'elitsa',
    dishIds: ['midi-s-vino', 'tsatsa'],
    rating: 5,
    location: ['Созопол', 'Капанче „Гларус“'],
    text: 'Кило миди, студено бяло и гледка към острова. Друго не ми трябва.',
  },
  {
    author: 'georgi',
    dishIds: ['spaghetti-carbonara'],
    rating: 4,
    location: ['София'],
    text: 'Без сметана, преди да попиташ. Тиганът се маха от котлона, чак тогава яйцата.',
  },
  {
    author: 'boyan',
    dishIds: ['dyuner'],
    rating: 3,
    location: ['Бургас', 'Дюнер „На ъгъла“'],
    text: 'Голям и бърз, но картофките вътре бяха повече от месото.',
  },
  {
    author: 'mira',
    dishIds: ['tiramisu'],
    rating: 5,
    location: ['Велико Търново', 'Сладкарница „Самовила“'],
    text: 'Взехме едно за двама. След малко взехме още едно.',
  },
  {
    author: 'nikola',
    dishIds: ['burger', 'parzheni-kartofi'],
    rating: 4,
    location: ['Варна', 'Бургер бар „Котва“'],
    text: 'Сочен, с истински чедър. Искай още салфетки предварително.',
  },
  {
    author: 'radost',
    dishIds: ['zelevi-sarmi'],
    rating: 5,
    location: ['Габрово'],
    text: 'Зелето от бидона тази година е за медал. Къкриха четири часа.',
  },
  {
    author: 'elitsa',
    dishIds: ['gyros', 'gratska-salata'],
    rating: 5,
    location: ['Солун', 'Таверна „Елия“'],
    text: 'Три часа път за един гирос. Пак бих.',
  },
  {
    author: 'georgi',
    dishIds: ['kapama'],
    rating: 5,
    location: ['Банско', 'Механа „Старата чешма“'],
    text: 'След цял ден на пистата изчезна за минути. Една порция стига за двама.',
  },
  {
    author: 'boyan',
    dishIds: ['tacos', 'quesadilla'],
    rating: 4,
    location: ['София', 'Такерия „Ла Луна“'],
    text: 'Лютото е наистина люто. Зеленият сос е за смелите.',
  },
  {
    author: 'mira',
    dishIds: ['palachinki'],
    rating: 5,
    location: ['Пловдив'],
    text: 'Първата винаги е за готвача. Останалите са със сладко от смокини.',
  },
  {
    author: 'nikola',
    dishIds: ['tikka-masala'],
    rating: 4,
    location: ['София', 'Ресторант „Шафран“'],
    text: 'Кадифен сос и топъл наан. Средно лютото стига.',
  },
  {
    author: 'elitsa',
    dishIds: ['humus', 'falafel'],
    rating: 4,
    location: ['Варна'],
    text: 'Тайната е ледена вода в блендера. Става гладък като крем.',
  },
  {
    author: 'georgi',
    dishIds: ['pleskavitsa'],
    rating: 5,
    location: ['Видин', 'Скара „Баба Вида“'],
    text: 'Колкото чинията, с каймак и лук. Вечеря не се наложи.',
  },
  {
    author: 'radost',
    dishIds: ['tikvenik'],
    rating: 5,
    location: ['Трявна'],
    text: 'С повече орехи и канела. Съседката дойде по миризмата.',
  },
  {
    author: 'boyan',
    dishIds: ['sladko-kiselo-pile', 'parzhen-oriz'],
    rating: 3,
    location: ['Шумен', 'Ресторант „Златен дракон“'],
    text: 'Порцията стигна за три дни. Сосът е малко по-сладък от нужното.',
  },
  {
    author: 'mira',
    dishIds: ['luchena-supa'],
    rating: 4,
    location: ['София', 'Бистро „Мон ами“'],
    text: 'Коричката от сирене се чупи с лъжица. Точно за дъждовен ден.',
  },
  {
    author: 'nikola',
    dishIds: ['paella'],
    rating: 5,
    location: ['Бургас', 'Ресторант „Фарът“'],
    text: 'Чака се четирийсет минути и всяка си заслужава.',
  },
  {
    author: 'elitsa',
    dishIds: ['pad-thai'],
    rating: 4,
    location: ['Стара Загора'],
    text: 'Нарежи всичко предварително, после става за десет минути.',
  },
  {
    author: 'georgi',
    dishIds: ['pastarva'],
    rating: 5,
    location: ['Смолян', 'Рибарник „Канарата“'],
    text: 'От басейна на скарата. Само лимон и нищо друго.',
  },
  {
    author: 'boyan',
    dishIds: ['baklava'],
    rating: 5,
    location: ['Кърджали', 'Сладкарница „Арда“'],
    text: 'Хрупка отгоре, сироп отдолу и турско кафе до нея.',
  },
  {
    author: 'radost',
    dishIds: ['lasagna'],
    rating: 4,
    location: ['Габрово'],
    text: 'Внучката поръча нещо италианско. То си е баница с кайма, ама да не я разочаровам.',
  },
];
