import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Row, Text, Touchable } from '@/components/common';
import { Logo } from '@/components/layout';
import { colors, radii, sizes, spacing } from '@/constants';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { useAdminSections } from '../hooks/useAdminSections';

import { LockButton } from './LockButton';

export function AdminSidebar({ activeScreen }: { activeScreen: string | undefined }) {
  const navigation = useStackNavigation();
  const sections = useAdminSections();
  const { bottom } = useSafeAreaInsets();

  return (
    <View role="navigation" style={[styles.sidebar, { paddingBottom: bottom + spacing.screen }]}>
      <Row gap="sm" style={styles.brand}>
        <Logo size={38} />
        <Text variant="heading">Wagdesk</Text>
      </Row>
      <ScrollView contentContainerStyle={styles.links}>
        {sections.map(({ screen, title, icon }) => {
          const isActive = screen === activeScreen;
          return (
            <Touchable
              accessibilityState={{ selected: isActive }}
              key={screen}
              onPress={() =>
                navigation.reset({ index: 1, routes: [{ name: 'AdminMenu' }, { name: screen }] })
              }
              style={[styles.link, isActive && styles.activeLink]}
            >
              <Icon color={isActive ? 'primary' : 'text'} name={isActive ? icon : `${icon}-outline`} />
              <Text
                color={isActive ? 'primary' : 'text'}
                maxFontSizeMultiplier={1.3}
                weight={isActive ? 'bold' : 'medium'}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
      <LockButton />
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: {
    backgroundColor: colors.surface,
    borderRightColor: colors.border,
    borderRightWidth: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    width: 236,
  },
  brand: { paddingLeft: 10, paddingTop: 28 },
  links: { gap: spacing.xs },
  link: {
    alignItems: 'center',
    borderRadius: radii.input,
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingLeft: 14,
  },
  activeLink: { backgroundColor: colors.primarySoft },
});
