import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/constants';
import { useScreenSize } from '@/hooks/useScreenSize';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Stacks';
import { Text } from './Text';

type StatCardProps = { label: string; value: string; icon: IconName; tone: Tone; onPress?: () => void };

/** Goes in a wrapping `Row`: two to a line on a phone, up to four on a wide screen. */
export function StatCard({ label, value, icon, tone, onPress }: StatCardProps) {
  const { isWide } = useScreenSize();
  return (
    <Card onPress={onPress} style={isWide ? styles.wideCard : styles.narrowCard}>
      <Row gap={isWide ? 'md' : 'sm'}>
        <IconTile icon={icon} size={isWide ? 48 : 34} tone={tone} />
        <Column fill gap="none">
          <Text color="textMuted" variant="caption">
            {label}
          </Text>
          <Text variant={isWide ? 'heading' : 'label'}>{value}</Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  wideCard: { flexBasis: '20%', flexGrow: 1 },
  narrowCard: { flexBasis: '40%', flexGrow: 1, paddingHorizontal: 10, paddingVertical: spacing.md },
});
