import type { PropsWithChildren } from 'react';

import { Card, Column } from '@/components/common';

/** A group of related fields. */
export function FormCard({ children }: PropsWithChildren) {
  return (
    <Card>
      <Column gap="lg">{children}</Column>
    </Card>
  );
}
