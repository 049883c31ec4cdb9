import type { ReactNode } from 'react';

import { Column, Row } from '@/components/common';
import { useScreenSize } from '@/hooks/useScreenSize';

/** Two columns of sections on a wide screen, and one under the other elsewhere. */
export function DetailColumns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const { isWide } = useScreenSize();
  return (
    <Row align="stretch" gap="screen" style={!isWide && { flexDirection: 'column' }}>
      <Column fill={isWide} gap="screen">
        {first}
      </Column>
      <Column fill={isWide} gap="screen">
        {second}
      </Column>
    </Row>
  );
}
