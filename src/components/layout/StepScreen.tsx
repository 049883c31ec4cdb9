import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, IconButton, Text, Touchable } from '@/components/common';
import { DiscardChangesSheet, UnsavedChangesGuard } from '@/components/modal';
import { ownerFlows, sizes, spacing } from '@/constants';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useScreenSize } from '@/hooks/useScreenSize';
import { useStackIndex } from '@/hooks/useStackNavigation';
import { resetSession } from '@/services/session';
import { useSessionStore } from '@/stores/sessionStore';

import { ProgressDots } from './ProgressDots';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { ScreenFrame } from './ScreenFrame';
import { StepSidePanel } from './StepSidePanel';

type StepScreenProps = ScreenBodyProps & {
  title: string;
  subtitle?: string;
  /** The position in the current owner flow, from 1. */
  step?: number;
  /** Shown in place of the progress dots, outside an owner flow. */
  flowName?: string;
  /** For content with its own heading: `title` then appears only in the wide layout's side panel. */
  contentHasTitle?: boolean;
  /** Removes Back and Start over, as while a payment is processing. */
  isNavigationLocked?: boolean;
  hasUnsavedChanges?: boolean;
};

/** The frame of every kiosk step: one column on a phone; title left and task right on a wide screen. */
export function StepScreen({
  title,
  subtitle,
  step,
  flowName,
  contentHasTitle = false,
  isNavigationLocked = false,
  hasUnsavedChanges = false,
  children,
  ...bodyProps
}: StepScreenProps) {
  const navigation = useNavigation();
  const { isWide, isShort, isLarge } = useScreenSize();
  const flow = useSessionStore((state) => state.flow);
  const [isConfirmingStartOver, setIsConfirmingStartOver] = useState(false);
  const canLeave = useStackIndex() > 0 && !isNavigationLocked;
  useHardwareBack(isNavigationLocked);

  const progress =
    step && flow ? (
      <ProgressDots step={step} stepCount={ownerFlows[flow].stepCount} />
    ) : (
      <Text variant="label">{flowName}</Text>
    );
  const startOverButton = canLeave && (
    <Touchable
      onPress={hasUnsavedChanges ? () => setIsConfirmingStartOver(true) : resetSession}
      style={styles.startOver}
    >
      <Text color="textMuted" maxFontSizeMultiplier={1.2} variant={isWide ? 'body' : 'caption'} weight="bold">
        Start over
      </Text>
    </Touchable>
  );

  return (
    <ScreenFrame>
      <View style={styles.panels}>
        {isWide && (
          <StepSidePanel
            onBack={canLeave ? navigation.goBack : undefined}
            progress={progress}
            subtitle={subtitle}
            title={title}
          />
        )}
        <View style={styles.task}>
          {isWide ? (
            <View style={[styles.wideHeader, !isShort && styles.tallHeader]}>{startOverButton}</View>
          ) : (
            <View style={[styles.header, !isShort && styles.spacedHeader]}>
              <View style={styles.headerSide}>
                {canLeave && <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />}
              </View>
              {progress}
              <View style={styles.headerSide}>{startOverButton}</View>
            </View>
          )}
          <ScreenBody {...bodyProps}>
            {!isWide && !contentHasTitle && (
              <Column gap="xs" style={!isShort && styles.heading}>
                <Text role="heading" variant={isLarge ? 'display' : isShort ? 'heading' : 'title'}>
                  {title}
                </Text>
                {subtitle ? <Text color="textMuted">{subtitle}</Text> : null}
              </Column>
            )}
            {children}
          </ScreenBody>
        </View>
      </View>
      <UnsavedChangesGuard enabled={hasUnsavedChanges} />
      {isConfirmingStartOver && (
        <DiscardChangesSheet onClose={() => setIsConfirmingStartOver(false)} onDiscard={resetSession} />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  panels: { flex: 1, flexDirection: 'row' },
  task: { flex: 1 },
  header: {
    alignItems: 'center',
    alignSelf: 'center',
    flexDirection: 'row',
    maxWidth: sizes.column + 2 * spacing.screen,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    width: '100%',
  },
  spacedHeader: { marginVertical: spacing.md },
  headerSide: { flex: 1 },
  wideHeader: { height: 80, paddingHorizontal: spacing.xxl, paddingTop: spacing.xl },
  tallHeader: { height: 104 },
  startOver: {
    alignSelf: 'flex-end',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  heading: { marginBottom: spacing.xs },
});
