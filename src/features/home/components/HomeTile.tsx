import { StyleSheet } from 'react-native';

import { Column, Icon, type IconName, IconTile, Text, Touchable } from '@/components/common';
import { type ColorName, colors, radii, spacing, type Tone } from '@/constants';
import { useScreenSize } from '@/hooks/useScreenSize';

const featuredColors = {
  blue: {
    fill: 'primary',
    title: 'surface',
    caption: 'surface',
    iconFill: 'onPrimaryOverlay',
    icon: 'surface',
  },
  cream: { fill: 'highlight', title: 'text', caption: 'textMuted', iconFill: 'surface', icon: 'warning' },
} satisfies Record<string, Record<string, ColorName>>;

type TileProps = { title: string; caption: string; icon: IconName; onPress: () => void; disabled?: boolean };

/** One of the two large tiles, for the jobs that most people come for. */
export function FeaturedTile({
  title,
  caption,
  icon,
  onPress,
  disabled,
  color,
}: TileProps & { color: keyof typeof featuredColors }) {
  const { isWide, isShort, isLarge, isTablet } = useScreenSize();
  const palette = featuredColors[color];
  return (
    <Touchable
      aria-label={title}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.tile,
        isShort && styles.shortTile,
        isLarge && styles.largeTile,
        isWide && styles.wideFeaturedTile,
        { backgroundColor: colors[palette.fill], minHeight: isShort ? 112 : 176 },
        disabled && styles.disabled,
      ]}
    >
      <IconTile
        color={palette.icon}
        fill={palette.iconFill}
        icon={icon}
        size={isTablet ? 84 : isShort ? 40 : 48}
      />
      <Column fill={isWide} gap="none">
        <Text color={palette.title} variant={isTablet ? 'display' : 'heading'}>
          {title}
        </Text>
        <Text color={palette.caption} variant={isTablet ? 'heading' : 'caption'} weight="regular">
          {caption}
        </Text>
      </Column>
      {isWide && <Icon color={palette.title} name="chevron-forward" size={32} />}
    </Touchable>
  );
}

export function HomeTile({ title, caption, icon, onPress, disabled, tone }: TileProps & { tone: Tone }) {
  const { isShort, isLarge } = useScreenSize();
  return (
    <Touchable
      aria-label={title}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.tile,
        styles.outlinedTile,
        isShort && styles.shortTile,
        isLarge && styles.largeTile,
        disabled && styles.disabled,
      ]}
    >
      <IconTile icon={icon} size={isLarge ? 60 : isShort ? 40 : 48} tone={tone} />
      <Column gap="none">
        <Text style={isLarge ? styles.largeTitle : styles.title} weight="bold">
          {title}
        </Text>
        {isLarge && <Text color="textMuted">{caption}</Text>}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    borderRadius: radii.tile,
    flex: 1,
    gap: spacing.sm,
    justifyContent: 'space-between',
    padding: spacing.lg,
  },
  outlinedTile: { borderColor: colors.border, borderWidth: 1, minHeight: 124 },
  shortTile: { minHeight: 96, padding: spacing.md },
  largeTile: { minHeight: 178, padding: 22 },
  wideFeaturedTile: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xl,
    paddingHorizontal: spacing.xxl,
  },
  title: { fontSize: 15, letterSpacing: -0.2 },
  largeTitle: { fontSize: 22, lineHeight: 32 },
  disabled: { opacity: 0.4 },
});
