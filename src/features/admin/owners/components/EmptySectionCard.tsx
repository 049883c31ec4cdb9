import { Card, Text } from '@/components/common';

export function EmptySectionCard({ message }: { message: string }) {
  return (
    <Card>
      <Text color="textMuted">{message}</Text>
    </Card>
  );
}
