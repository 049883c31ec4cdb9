import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps, Column, IconButton, Row, Text } from '@/components/common';
import { UnsavedChangesGuard } from '@/components/modal';
import { spacing } from '@/constants';
import { useScreenSize } from '@/hooks/useScreenSize';
import { useStackIndex } from '@/hooks/useStackNavigation';

import { DoubleTapGuard } from './DoubleTapGuard';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';

const maxWidths = { full: 1200, form: 680 };

type AdminScreenProps = ScreenBodyProps & {
  title: string;
  subtitle?: string;
  /** The main button: beside the title on a wide screen, pinned at the bottom on a phone. */
  primaryAction?: ButtonProps;
  /** Compact controls beside the title, at every size. */
  headerControls?: ReactNode;
  width?: keyof typeof maxWidths;
  hasUnsavedChanges?: boolean;
};

/** The frame of every Admin and desk screen. */
export function AdminScreen({
  title,
  subtitle,
  primaryAction,
  headerControls,
  width = 'full',
  hasUnsavedChanges = false,
  footer,
  ...bodyProps
}: AdminScreenProps) {
  const navigation = useNavigation();
  const { isWide } = useScreenSize();
  // The stack starts with the menu, which the sidebar replaces on a wide screen.
  const hasBackButton = useStackIndex() > (isWide ? 1 : 0);
  const padding = isWide ? spacing.xxl : spacing.lg;
  const pinnedButton = primaryAction && !isWide && <PrimaryButton {...primaryAction} />;
  const pinnedContent = (footer || pinnedButton) && (
    <>
      {footer}
      {pinnedButton}
    </>
  );

  return (
    <>
      <Row
        gap="sm"
        style={[
          styles.header,
          isWide && styles.wideHeader,
          { maxWidth: maxWidths[width] + 2 * padding, paddingHorizontal: padding },
        ]}
      >
        {hasBackButton && (
          <IconButton
            icon="chevron-back"
            label="Back"
            onPress={navigation.goBack}
            style={styles.backButton}
          />
        )}
        <Column fill gap="none">
          <Text numberOfLines={2} role="heading" variant={isWide ? 'title' : 'heading'}>
            {title}
          </Text>
          {subtitle ? (
            <Text color="textMuted" variant={isWide ? 'body' : 'caption'}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {headerControls}
        {primaryAction && isWide && (
          <PrimaryButton size="compact" style={styles.primaryButton} {...primaryAction} />
        )}
      </Row>
      <ScreenBody
        background="background"
        footer={pinnedContent}
        maxWidth={maxWidths[width]}
        padding={padding}
        {...bodyProps}
      />
      <UnsavedChangesGuard enabled={hasUnsavedChanges} />
    </>
  );
}

/** A new `label` is a new action, as when Check in becomes Mark ready. */
function PrimaryButton(buttonProps: ButtonProps) {
  return (
    <View>
      <Button {...buttonProps} />
      <DoubleTapGuard key={buttonProps.label} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignSelf: 'center', minHeight: 72, paddingVertical: spacing.md, width: '100%' },
  wideHeader: { paddingBottom: spacing.screen, paddingTop: spacing.xl },
  backButton: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  primaryButton: { paddingHorizontal: spacing.screen },
});
