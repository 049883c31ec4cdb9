import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/common';
import { useScreenSize } from '@/hooks/useScreenSize';

type SplitColumnsProps = {
  left: ReactNode;
  right: ReactNode;
  /** Keeps one column on a tablet in portrait too. */
  wideOnly?: boolean;
};

/** Two groups of sections: side by side on a tablet, and one under the other on a phone. */
export function SplitColumns({ left, right, wideOnly = false }: SplitColumnsProps) {
  const { isWide, isTablet } = useScreenSize();
  const isSplit = wideOnly ? isWide : isTablet;
  return (
    <Column gap="screen" style={isSplit && styles.split}>
      <Column fill={isSplit} gap="screen">
        {left}
      </Column>
      <Column fill={isSplit} gap="screen">
        {right}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  split: { flexDirection: 'row' },
});
