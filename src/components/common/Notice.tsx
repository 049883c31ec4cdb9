import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing, tones } from '@/constants';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon } from './Icon';
import { Column, Row } from './Stacks';
import { Text } from './Text';

const iconsByTone = {
  primary: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  error: 'alert-circle',
} as const;

type NoticeProps = {
  tone: keyof typeof iconsByTone;
  title?: string;
  message: string;
  action?: ReactNode;
  /** Whether it is an action's outcome, which a screen reader speaks. Errors and successes are by default. */
  announce?: boolean;
};

export function Notice({
  tone,
  title,
  message,
  action,
  announce = tone === 'error' || tone === 'success',
}: NoticeProps) {
  const { fill, foreground } = tones[tone];
  const spokenText = title ? `${title} ${message}` : message;
  useAnnouncement(announce ? spokenText : undefined);

  return (
    <Row
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: colors[fill] }]}
    >
      <Icon color={foreground} name={iconsByTone[tone]} size={24} />
      <Column fill gap="none">
        {title ? (
          <Text color={foreground} variant="caption" weight="bold">
            {title}
          </Text>
        ) : null}
        <Text color={foreground} variant="caption">
          {message}
        </Text>
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radii.button, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
