import { StyleSheet, View } from 'react-native';

import { Row, Text } from '@/components/common';
import { BackdropCircle, HeroPets, Logo } from '@/components/layout';
import { colors, radii, spacing } from '@/constants';
import { useScreenSize } from '@/hooks/useScreenSize';

export function WelcomeBanner() {
  const { isWide } = useScreenSize();
  if (isWide) {
    return (
      <Row style={styles.wordmark}>
        <Logo size={72} />
        <Text variant="title">Welcome to Wagdesk</Text>
      </Row>
    );
  }
  return (
    <View style={styles.banner}>
      <BackdropCircle color="backdropCircle" position={{ left: -60, top: 20 }} size={220} />
      <BackdropCircle color="selectedBackground" position={{ right: -40, top: -60 }} size={180} />
      <HeroPets style={styles.pets} width={290} />
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { marginVertical: spacing.xl },
  banner: {
    alignItems: 'center',
    backgroundColor: colors.background,
    borderRadius: radii.tile,
    marginBottom: spacing.xs,
    overflow: 'hidden',
    paddingTop: spacing.xxl,
  },
  pets: { marginBottom: -spacing.sm },
});
