import { Column, Text } from '@/components/common';
import { useFormatters } from '@/hooks/useFormatters';

export function LabeledTime({ label, time }: { label: string; time: string }) {
  const { formatTime } = useFormatters();
  return (
    <Column accessible gap="none">
      <Text align="right" color="textMuted" variant="caption">
        {label}
      </Text>
      <Text align="right" variant="label">
        {formatTime(time)}
      </Text>
    </Column>
  );
}
