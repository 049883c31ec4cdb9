import Ionicons from '@expo/vector-icons/Ionicons';

import { type ColorName, colors } from '@/constants';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  return <Ionicons aria-hidden color={colors[color]} name={name} size={size} />;
}
