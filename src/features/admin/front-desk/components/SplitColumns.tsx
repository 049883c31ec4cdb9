import type { ReactNode } from 'react';

import { Column, Row } from '@/components/common';

import { useIsMultiColumn } from '../hooks/useIsMultiColumn';

/** Two groups of sections: side by side on a tablet, and one under the other on a phone. */
export function SplitColumns({ left, right }: { left: ReactNode; right: ReactNode }) {
  const isMultiColumn = useIsMultiColumn();
  return (
    <Row align="stretch" gap="screen" style={!isMultiColumn && { flexDirection: 'column' }}>
      <Column fill={isMultiColumn} gap="screen">
        {left}
      </Column>
      <Column fill={isMultiColumn} gap="screen">
        {right}
      </Column>
    </Row>
  );
}
