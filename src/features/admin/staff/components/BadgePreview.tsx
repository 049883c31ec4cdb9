import { Image, StyleSheet, View } from 'react-native';

import { Text } from '@/components/common';
import { colors, radii, spacing } from '@/constants';
import type { StaffBadge } from '@/services/api';

export function BadgePreview({ badge, locationName }: { badge: StaffBadge; locationName: string }) {
  return (
    <View style={styles.backdrop}>
      <View style={styles.badge}>
        <View style={styles.header}>
          <View style={styles.lanyardSlot} />
          <Text align="center" color="surface" variant="badge">
            {locationName}
          </Text>
        </View>
        <Image
          accessible
          aria-label="Badge QR code"
          role="img"
          source={{ uri: badge.imageUri }}
          style={styles.qrCode}
        />
        <Text align="center" style={styles.name} variant="label">
          {badge.name}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    alignItems: 'center',
    backgroundColor: colors.primarySoft,
    borderRadius: radii.input,
    padding: spacing.screen,
  },
  badge: { backgroundColor: colors.surface, borderRadius: radii.button, overflow: 'hidden', width: 200 },
  header: { backgroundColor: colors.primary, gap: spacing.sm, padding: spacing.md },
  lanyardSlot: {
    alignSelf: 'center',
    backgroundColor: colors.primarySoft,
    borderRadius: radii.pill,
    height: 8,
    width: 44,
  },
  qrCode: { alignSelf: 'center', height: 184, marginTop: spacing.xs, width: 184 },
  name: { paddingBottom: spacing.lg, paddingHorizontal: spacing.md },
});
