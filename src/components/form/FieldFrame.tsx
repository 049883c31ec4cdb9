import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common';
import { useAnnouncement } from '@/hooks/useAnnouncement';

type FieldFrameProps = PropsWithChildren<{ label?: string; hint?: string; error?: string }>;

/** A control with its label above it, and its error or hint under it. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps) {
  useAnnouncement(error);
  return (
    <View style={styles.frame}>
      {label ? (
        <Text variant="caption" weight="bold">
          {label}
        </Text>
      ) : null}
      {children}
      {error || hint ? (
        <Text color={error ? 'error' : 'textMuted'} role={error ? 'alert' : undefined} variant="caption">
          {error ?? hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
});
