import { DISH_IMAGES } from '@presentation/assets/dish-images';
import type { ReactNode } from 'react';
import { FoodImage, type FoodImageProps } from './food-image';

interface DishImageProps extends Omit<FoodImageProps, 'source'> {
  /** An id that this app version lacks gets the placeholder. */
  readonly dishId: string;
}

export function DishImage({ dishId, ...props }: DishImageProps): ReactNode {
  return <FoodImage source={DISH_IMAGES[dishId] ?? null} {...props} />;
}
