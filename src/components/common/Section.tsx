import type { PropsWithChildren, ReactNode } from 'react';

import { Column, Row } from './Stacks';
import { Text } from './Text';

type SectionProps = PropsWithChildren<{ title: string; action?: ReactNode }>;

export function Section({ title, action, children }: SectionProps) {
  return (
    <Column>
      <Row>
        <Column fill>
          <Text aria-level={2} role="heading" variant="label">
            {title}
          </Text>
        </Column>
        {action}
      </Row>
      {children}
    </Column>
  );
}
