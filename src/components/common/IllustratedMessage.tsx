import { type PropsWithChildren, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { spacing } from '@/constants';
import { useScreenSize } from '@/hooks/useScreenSize';
import emptyImage from '@assets/images/state-empty.png';
import errorImage from '@assets/images/state-error.png';
import successImage from '@assets/images/state-success.png';

import { Text } from './Text';

const images = { empty: emptyImage, error: errorImage, success: successImage };

export type IllustratedMessageProps = PropsWithChildren<{
  illustration: keyof typeof images;
  title: string;
  message?: string;
}>;

/** An empty, error or success state: art, a sentence, and `children` for the next action or a summary. */
export function IllustratedMessage({ illustration, title, message, children }: IllustratedMessageProps) {
  const { isShort } = useScreenSize();
  const scale = useSharedValue(illustration === 'success' ? 0.6 : 1);
  const springStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => scale.set(withSpring(1, { duration: 450, dampingRatio: 0.55 })), [scale]);

  return (
    <View style={styles.container}>
      <Animated.Image
        aria-hidden
        source={images[illustration]}
        style={[isShort ? styles.smallImage : styles.image, springStyle]}
      />
      <Text align="center" role="heading" variant={isShort ? 'heading' : 'title'}>
        {title}
      </Text>
      {message ? (
        <Text align="center" color="textMuted" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.content}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.xs, justifyContent: 'center', paddingVertical: spacing.lg },
  image: { alignSelf: 'center', height: 220, width: 280 },
  smallImage: { alignSelf: 'center', height: 143, width: 182 },
  message: { alignSelf: 'center', maxWidth: 440, width: '100%' },
  content: { alignSelf: 'center', gap: spacing.md, marginTop: spacing.screen, maxWidth: 480, width: '100%' },
});
