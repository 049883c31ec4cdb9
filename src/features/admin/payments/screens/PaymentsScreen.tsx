import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdminScreen } from '@/components/layout';
import { useScreenSize } from '@/hooks/useScreenSize';
import { useToday } from '@/hooks/useWallClock';
import { exportPayments } from '@/services/api';

import { DateRangeControl } from '../../components/DateRangeControl';
import { ExportCsvButton } from '../../components/ExportCsvButton';
import { formatRange, getDayRange } from '../../dateRanges';
import { PaymentList } from '../components/PaymentList';

export function PaymentsScreen() {
  const { isWide } = useScreenSize();
  const today = useToday();
  const [range, setRange] = useState(getDayRange(today));
  const rangeControl = <DateRangeControl onChange={setRange} range={range} />;

  const headerControls = (
    <>
      {isWide && <View style={styles.headerRange}>{rangeControl}</View>}
      <ExportCsvButton loadExport={async () => (await exportPayments({ query: range })).data} />
    </>
  );
  return (
    <AdminScreen headerControls={headerControls} scrollable={false} title="Payments">
      {!isWide && rangeControl}
      {/* The key starts each range at the top of its list. */}
      <PaymentList key={formatRange(range)} range={range} />
    </AdminScreen>
  );
}

const styles = StyleSheet.create({
  headerRange: { flex: 2, maxWidth: 380 },
});
