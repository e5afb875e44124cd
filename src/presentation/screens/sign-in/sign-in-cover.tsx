import { DishImage } from '@presentation/components/dish-image';
import { RADIUS } from '@presentation/theme/measures';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const MIN_IMAGE_HEIGHT = 72;

/** Fills the height that the form leaves, so it gives way to the keyboard. Below MIN_IMAGE_HEIGHT it stays blank. */
export function SignInCover(): ReactNode {
  const [height, setHeight] = useState(0);
  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} style={styles.frame}>
      {height >= MIN_IMAGE_HEIGHT && <DishImage dishId="shopska-salata" style={styles.image} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1 },
  image: { flexGrow: 1, borderRadius: RADIUS.card },
});
