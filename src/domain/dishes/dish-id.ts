export const MAX_DISH_ID_LENGTH = 80;
