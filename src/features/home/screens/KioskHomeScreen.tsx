import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Row } from '@/components/common';
import { ScreenFrame } from '@/components/layout';
import { colors, type OwnerFlow, radii, spacing } from '@/constants';
import { useScreenSize } from '@/hooks/useScreenSize';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useIsOnline } from '@/stores/connectionStore';
import { selectFlow } from '@/stores/sessionStore';

import { HomeBackdrop } from '../components/HomeBackdrop';
import { HomeHero } from '../components/HomeHero';
import { FeaturedTile, HomeTile } from '../components/HomeTile';
import { useMembershipCaption, useWalkInCaption } from '../hooks/useTileCaptions';

export function KioskHomeScreen() {
  const navigation = useStackNavigation();
  const { isWide, isShort, isLarge } = useScreenSize();
  const { bottom } = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const walkInCaption = useWalkInCaption();
  const membershipCaption = useMembershipCaption();
  const gap = isLarge ? 'screen' : isShort ? 'sm' : 'md';

  const getFlowProps = (flow: OwnerFlow) => ({
    disabled: !isOnline,
    onPress: () => {
      selectFlow(flow);
      navigation.navigate(flow === 'register' ? 'Registration' : 'OwnerLookup', {});
    },
  });

  const firstPair = (
    <>
      <HomeTile
        caption="Register in a minute"
        icon="sparkles"
        title="I'm new"
        tone="pink"
        {...getFlowProps('register')}
      />
      <HomeTile
        caption={walkInCaption}
        icon="paw"
        title="Walk-in"
        tone="success"
        {...getFlowProps('walkIn')}
      />
    </>
  );
  const secondPair = (
    <>
      <HomeTile
        caption={membershipCaption}
        icon="ribbon"
        title="Buy membership"
        tone="purple"
        {...getFlowProps('membership')}
      />
      <HomeTile
        caption="Badge or PIN"
        icon="time"
        onPress={() => navigation.navigate('StaffClock')}
        title="Staff clock"
        tone="primary"
      />
    </>
  );

  return (
    <ScreenFrame background="background">
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <HomeBackdrop />
        <HomeHero />
        <View style={[styles.panel, { paddingBottom: bottom }]}>
          <Column gap={gap} style={isLarge ? styles.largeTiles : styles.tiles}>
            <Row align="stretch" gap={gap}>
              <FeaturedTile
                caption="Dropping off"
                color="blue"
                icon="log-in"
                title="Check in"
                {...getFlowProps('checkIn')}
              />
              <FeaturedTile
                caption="Picking up"
                color="cream"
                icon="home"
                title="Check out"
                {...getFlowProps('checkOut')}
              />
            </Row>
            <Row align="stretch" gap={gap}>
              {firstPair}
              {isWide && secondPair}
            </Row>
            {!isWide && (
              <Row align="stretch" gap={gap}>
                {secondPair}
              </Row>
            )}
          </Column>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, overflow: 'hidden' },
  panel: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    boxShadow: `0 -6px 20px ${colors.shadow}`,
  },
  tiles: { padding: spacing.screen, paddingTop: 28 },
  largeTiles: { paddingHorizontal: 64, paddingVertical: 46 },
});
