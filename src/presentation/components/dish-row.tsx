import type { Dish } from '@domain/dishes/dish';
import { RADIUS } from '@presentation/theme/measures';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './card';
import { DishImage } from './dish-image';
import { ListRow } from './list-row';

interface DishRowProps {
  readonly dish: Dish;
  readonly onPress?: () => void;
  readonly trailing?: ReactNode;
}

export function DishRow({ dish, ...props }: DishRowProps): ReactNode {
  return (
    <Card isFlush>
      <ListRow
        title={dish.name}
        subtitle={dish.tagline}
        leading={<DishImage dishId={dish.id} style={styles.thumbnail} />}
        {...props}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 60, height: 60, borderRadius: RADIUS.control } });
