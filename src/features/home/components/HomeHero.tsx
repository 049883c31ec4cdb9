import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/common';
import { HeroPets, Logo } from '@/components/layout';
import { colors, spacing } from '@/constants';
import { useLocation } from '@/hooks/useLocation';
import { useScreenSize } from '@/hooks/useScreenSize';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useClockTime, useToday } from '@/hooks/useWallClock';
import { formatClockTime } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { describeOpeningState, getGreeting } from '../homeText';

const ADMIN_LONG_PRESS_MS = 1_000;
/** The part of the picture's width by which the pets' paws hang over the panel. */
const PAW_OVERHANG_RATIO = 0.043;

export function HomeHero() {
  const navigation = useStackNavigation();
  const { name, openingHours } = useLocation();
  const { width } = useWindowDimensions();
  const { isWide, isShort, isLarge } = useScreenSize();
  const today = useToday();
  const clockTime = useClockTime();
  const logoSize = isLarge ? 80 : isShort ? 48 : 60;
  const petsWidth = isWide
    ? Math.min(width * 0.45, isShort ? 400 : 560)
    : Math.min(width * (isShort ? 0.6 : 0.84), 520);
  const align = isWide ? undefined : 'center';

  return (
    <View style={[styles.hero, isWide && styles.wideHero]}>
      <View style={isWide ? styles.wideWelcome : styles.welcome}>
        <Pressable
          accessibilityActions={[{ name: 'longpress', label: 'Open Admin' }]}
          aria-label="Wagdesk"
          delayLongPress={ADMIN_LONG_PRESS_MS}
          onAccessibilityAction={() => navigation.navigate('AdminUnlock')}
          onLongPress={() => navigation.navigate('AdminUnlock')}
          role="img"
          style={[
            styles.logoCard,
            { borderRadius: logoSize * 0.3, height: logoSize, marginBottom: logoSize / 5, width: logoSize },
          ]}
        >
          <Logo size={logoSize * 0.78} />
        </Pressable>
        <Text align={align} color="textMuted" variant={isLarge ? 'heading' : 'body'} weight="regular">
          {getGreeting(clockTime)} Welcome to
        </Text>
        <Text
          align={align}
          numberOfLines={3}
          role="heading"
          style={isLarge && styles.largeName}
          variant="title"
        >
          {name}
        </Text>
        {isLarge && (
          <Text align={align} color="textMuted" variant="label" weight="regular">
            {joinDetails(formatClockTime(clockTime), describeOpeningState(openingHours, today, clockTime))}
          </Text>
        )}
      </View>
      <HeroPets style={{ marginBottom: -petsWidth * PAW_OVERHANG_RATIO }} width={petsWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    flexGrow: 1,
    paddingHorizontal: spacing.screen,
    pointerEvents: 'box-none',
    zIndex: 1,
  },
  wideHero: { alignItems: 'flex-end', flexDirection: 'row', gap: spacing.sm, paddingHorizontal: 64 },
  welcome: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    paddingBottom: spacing.xs,
    paddingTop: spacing.lg,
  },
  wideWelcome: { alignSelf: 'center', flex: 1, paddingTop: spacing.xl, paddingBottom: spacing.lg },
  logoCard: {
    alignItems: 'center',
    backgroundColor: colors.selectedBackground,
    boxShadow: `0 6px 16px ${colors.shadow}`,
    justifyContent: 'center',
  },
  largeName: { fontSize: 44, lineHeight: 60 },
});
