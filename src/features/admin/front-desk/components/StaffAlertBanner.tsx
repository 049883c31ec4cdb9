import { useQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/common';
import { spacing } from '@/constants';
import { useScreenSize } from '@/hooks/useScreenSize';
import { getDashboardOptions } from '@/services/api';

import { StaffAlertNotice } from './StaffAlertNotice';

/** The open calls for staff, above a screen that does not list them itself. */
export function StaffAlertBanner() {
  const { isWide } = useScreenSize();
  const { data: dashboard } = useQuery(getDashboardOptions());

  if (!dashboard?.alerts.length) return null;
  return (
    <Column gap="sm" style={[styles.banner, isWide && styles.wideBanner]}>
      {dashboard.alerts.map((alert) => (
        <StaffAlertNotice alert={alert} key={alert.id} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  wideBanner: { paddingHorizontal: spacing.xxl, paddingTop: spacing.xl },
});
