import type { ScenesByDishId } from '../scene';
import { ASIAN_BOWL_SCENES } from './asian-bowls';
import { DESSERT_SCENES } from './desserts';
import { EGG_SCENES } from './eggs';
import { FRIED_SCENES } from './fried';
import { GRILL_SCENES } from './grill';
import { OVEN_SCENES } from './oven';
import { PASTA_SCENES } from './pasta';
import { PASTRY_SCENES } from './pastry';
import { PIZZA_SCENES } from './pizza';
import { PLATTER_SCENES } from './platters';
import { PORRIDGE_SCENES } from './porridges';
import { RICE_SCENES } from './rice';
import { SALAD_SCENES } from './salads';
import { SANDWICH_SCENES } from './sandwiches';
import { SEAFOOD_SCENES } from './seafood';
import { SOUP_SCENES } from './soups';
import { STEW_SCENES } from './stews';
import { VEGETABLE_SCENES } from './vegetables';
import { WORLD_SALAD_SCENES } from './world-salads';
import { WORLD_SOUP_SCENES } from './world-soups';
import { WRAP_SCENES } from './wraps';

export const SCENES: ScenesByDishId = {
  ...ASIAN_BOWL_SCENES,
  ...DESSERT_SCENES,
  ...EGG_SCENES,
  ...FRIED_SCENES,
  ...GRILL_SCENES,
  ...OVEN_SCENES,
  ...PASTA_SCENES,
  ...PASTRY_SCENES,
  ...PIZZA_SCENES,
  ...PLATTER_SCENES,
  ...PORRIDGE_SCENES,
  ...RICE_SCENES,
  ...SALAD_SCENES,
  ...SANDWICH_SCENES,
  ...SEAFOOD_SCENES,
  ...SOUP_SCENES,
  ...STEW_SCENES,
  ...VEGETABLE_SCENES,
  ...WORLD_SALAD_SCENES,
  ...WORLD_SOUP_SCENES,
  ...WRAP_SCENES,
};
