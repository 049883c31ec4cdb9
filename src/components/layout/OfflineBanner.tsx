import { StyleSheet } from 'react-native';

import { Icon, Row, Text } from '@/components/common';
import { colors, spacing } from '@/constants';
import { useIsOnline } from '@/stores/connectionStore';

export function OfflineBanner() {
  if (useIsOnline()) return null;
  return (
    <Row accessible aria-live="polite" gap="sm" role="status" style={styles.banner}>
      <Icon color="warning" name="cloud-offline" size={18} />
      <Text color="warning" style={styles.message} variant="badge">
        Offline — check-in and payments unavailable
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    backgroundColor: colors.highlight,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  message: { flexShrink: 1 },
});
