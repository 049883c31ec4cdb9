import { Row, StatCard } from '@/components/common';
import { useFormatters } from '@/hooks/useFormatters';
import { useScreenSize } from '@/hooks/useScreenSize';
import { formatDuration } from '@/utils/dates';

type TotalCardsProps = { durationMin: number; tips: string; entryCount: number };

export function TotalCards({ durationMin, tips, entryCount }: TotalCardsProps) {
  const { formatMoney } = useFormatters();
  const { isWide } = useScreenSize();
  return (
    <Row align="stretch" wrap>
      <StatCard icon="time" label="Hours" tone="primary" value={formatDuration(durationMin)} />
      <StatCard icon="heart" label="Tips" tone="success" value={formatMoney(tips)} />
      {isWide && <StatCard icon="people" label="Shifts" tone="purple" value={String(entryCount)} />}
    </Row>
  );
}
