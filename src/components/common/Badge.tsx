import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, type Tone, tones } from '@/constants';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type BadgeProps = { label: string; tone?: Tone; icon?: IconName };

export function Badge({ label, tone = 'primary', icon }: BadgeProps) {
  const { fill, foreground } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon color={foreground} name={icon} size={15} />}
      <Text color={foreground} style={styles.label} variant="badge">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: radii.input,
    flexDirection: 'row',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
});
