import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { colors, radii, spacing } from '@/constants';

import { Card } from './Card';
import { Column, Row } from './Stacks';

/** Pulsing placeholders in the shape of the cards that are loading. */
export function Skeleton({ cardCount = 3 }: { cardCount?: number }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 700 }), -1, true)), [opacity]);

  return (
    <Animated.View accessible aria-label="Loading" role="progressbar" style={[styles.list, pulseStyle]}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row>
            <View style={[styles.shape, styles.picture]} />
            <Column fill gap="sm">
              <View style={[styles.shape, styles.title]} />
              <View style={[styles.shape, styles.subtitle]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  shape: { backgroundColor: colors.border, borderRadius: radii.pill },
  picture: { height: 56, width: 56 },
  title: { height: 18, width: '45%' },
  subtitle: { height: 12, width: '70%' },
});
