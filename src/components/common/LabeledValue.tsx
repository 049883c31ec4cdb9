import type { ComponentProps } from 'react';

import { Column } from './Stacks';
import { Text } from './Text';

type LabeledValueProps = Pick<ComponentProps<typeof Text>, 'color' | 'weight'> & {
  label: string;
  value: string;
  fill?: boolean;
};

export function LabeledValue({ label, value, color, weight = 'medium', fill }: LabeledValueProps) {
  return (
    <Column accessible fill={fill} gap="none">
      <Text color="textMuted" variant="caption">
        {label}
      </Text>
      <Text color={color} weight={weight}>
        {value}
      </Text>
    </Column>
  );
}
