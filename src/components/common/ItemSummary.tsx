import type { ReactNode } from 'react';

import { Column, Row } from './Stacks';
import { Text } from './Text';

export type ItemSummaryProps = {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  titleVariant?: 'label' | 'heading';
};

/** The first line of a card or row: a picture, a title over a subtitle, and whatever ends the line. */
export function ItemSummary({
  title,
  subtitle,
  leading,
  trailing,
  titleVariant = 'label',
}: ItemSummaryProps) {
  return (
    <Row>
      {leading}
      <Column fill gap="none">
        <Text variant={titleVariant}>{title}</Text>
        {subtitle ? (
          <Text color="textMuted" variant="caption">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </Row>
  );
}
