import { Children, type PropsWithChildren } from 'react';

import { Card, Column, Row } from '@/components/common';

/** A group of related fields. */
export function FormCard({ children }: PropsWithChildren) {
  return (
    <Card>
      <Column gap="lg">{children}</Column>
    </Card>
  );
}

/** Short fields that share one line equally. */
export function FieldRow({ children }: PropsWithChildren) {
  return (
    <Row align="flex-start">
      {Children.map(children, (field) => (
        <Column fill>{field}</Column>
      ))}
    </Row>
  );
}
