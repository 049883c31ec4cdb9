import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, colors, radii } from '@/constants';
import heroImage from '@assets/images/home-hero.png';
import logoImage from '@assets/images/logo.png';

const HERO_ASPECT_RATIO = 470 / 180;

type BackdropCircleProps = { color: ColorName; size: number; position: ViewStyle };

export function BackdropCircle({ color, size, position }: BackdropCircleProps) {
  return (
    <View style={[styles.circle, { backgroundColor: colors[color], height: size, width: size }, position]} />
  );
}

/** The dog and the cat at the desk bell. */
export function HeroPets({ width, style }: { width: number; style?: StyleProp<ViewStyle> }) {
  return (
    <View aria-hidden style={[styles.hero, style]}>
      <Image source={heroImage} style={{ height: width / HERO_ASPECT_RATIO, width }} />
    </View>
  );
}

export function Logo({ size }: { size: number }) {
  return <Image aria-hidden source={logoImage} style={{ height: size, width: size }} />;
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.pill, pointerEvents: 'none', position: 'absolute' },
  hero: { pointerEvents: 'none' },
});
