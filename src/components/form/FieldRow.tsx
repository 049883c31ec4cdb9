import { Children, type PropsWithChildren } from 'react';

import { Column, Row } from '@/components/common';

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
