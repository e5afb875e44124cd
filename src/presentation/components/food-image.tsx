import { useColors } from '@presentation/theme/use-colors';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

export interface FoodImageProps {
  /** A bundled asset, a URL, or `null` when there is no image. */
  readonly source: number | string | null;
  /** Sets the size and the corner radius. */
  readonly style: StyleProp<ViewStyle>;
  /** Called when the image is on screen or has failed to load. It is never called for a `null` source. */
  readonly onSettled?: () => void;
}

/** An image over a drawn plate, which stays visible while the image loads and after it fails. */
export function FoodImage({ source, style, onSettled }: FoodImageProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.accentTint }, style]}>
      <Svg viewBox="0 0 100 100" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Circle cx={50} cy={50} r={26} fill={colors.card} />
        <Circle cx={50} cy={50} r={17} fill="none" stroke={colors.accentTint} strokeWidth={2} />
        <Path
          d="M15 32v36M11 32v10a4 4 0 0 0 8 0V32M87 68V32c-6 5-6 15-5 20h5"
          fill="none"
          stroke={colors.card}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      {source !== null && (
        <Image
          source={source}
          recyclingKey={String(source)}
          onDisplay={() => onSettled?.()}
          onError={() => onSettled?.()}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
