import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Icon, Text, Touchable } from '@/components/common';
import { colors, sizes, spacing } from '@/constants';
import { useScreenSize } from '@/hooks/useScreenSize';

import { BackdropCircle, HeroPets } from './Backdrop';

type StepSidePanelProps = { title: string; subtitle?: string; progress: ReactNode; onBack?: () => void };

/** The left side of a step on a wide screen. */
export function StepSidePanel({ title, subtitle, progress, onBack }: StepSidePanelProps) {
  const { isShort } = useScreenSize();
  return (
    <View style={styles.panel}>
      <BackdropCircle color="backdropCircle" position={{ bottom: -170, left: -150 }} size={440} />
      <BackdropCircle color="selectedBackground" position={{ bottom: -60, right: -110 }} size={300} />
      <HeroPets style={styles.hero} width={isShort ? 280 : 380} />
      <View style={styles.backRow}>
        {onBack && (
          <Touchable onPress={onBack} style={styles.backButton}>
            <Icon name="chevron-back" size={26} />
            <Text weight="bold">Back</Text>
          </Touchable>
        )}
      </View>
      <Column gap="screen" style={{ marginTop: isShort ? spacing.lg : 64 }}>
        {progress}
        <Column>
          <Text role="heading" variant={title.length > 60 ? 'title' : 'display'}>
            {title}
          </Text>
          {subtitle ? (
            <Text color="textMuted" variant="heading" weight="regular">
              {subtitle}
            </Text>
          ) : null}
        </Column>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    backgroundColor: colors.background,
    overflow: 'hidden',
    paddingHorizontal: 44,
    paddingTop: spacing.xl,
    width: '38%',
  },
  hero: { alignItems: 'center', bottom: -spacing.sm, left: 0, position: 'absolute', right: 0 },
  backRow: { flexDirection: 'row', height: sizes.touchTarget },
  backButton: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs, marginLeft: -spacing.sm },
});
