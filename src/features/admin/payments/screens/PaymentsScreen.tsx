import { useState } from 'react';

import { AdminScreen } from '@/components/layout';
import { DateRangeControl } from '@/features/admin/components/DateRangeControl';
import { ExportCsvButton } from '@/features/admin/components/ExportCsvButton';
import { formatRange, getDayRange } from '@/features/admin/dateRanges';
import { useToday } from '@/hooks/useWallClock';
import { exportPayments } from '@/services/api';

import { PaymentList } from '../components/PaymentList';

export function PaymentsScreen() {
  const today = useToday();
  const [range, setRange] = useState(getDayRange(today));
  const loadExport = async () => (await exportPayments({ query: range })).data;

  return (
    <AdminScreen
      headerControls={<ExportCsvButton loadExport={loadExport} />}
      scrollable={false}
      title="Payments"
    >
      <DateRangeControl onChange={setRange} range={range} />
      {/* The key starts each range at the top of its list. */}
      <PaymentList key={formatRange(range)} range={range} />
    </AdminScreen>
  );
}
