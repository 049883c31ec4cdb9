import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, type Tone, tones } from '@/constants';

import { Icon, type IconName } from './Icon';

type IconTileProps = {
  icon: IconName;
  tone?: Tone;
  size?: number;
  /** These replace the tone's colors, for a tile on a colored card. */
  fill?: ColorName;
  color?: ColorName;
};

export function IconTile({ icon, tone = 'primary', size = 48, fill, color }: IconTileProps) {
  const backgroundColor = colors[fill ?? tones[tone].fill];
  return (
    <View style={[styles.tile, { backgroundColor, borderRadius: size / 3, height: size, width: size }]}>
      <Icon color={color ?? tones[tone].foreground} name={icon} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
