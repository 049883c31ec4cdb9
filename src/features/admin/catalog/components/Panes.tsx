import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/common';

/** Puts two `Pane`s side by side where they fit, and one under the other elsewhere. */
export function Panes({ children }: PropsWithChildren) {
  return (
    <Row align="flex-start" gap="screen" wrap>
      {children}
    </Row>
  );
}

export function Pane({ children }: PropsWithChildren) {
  return (
    <Column gap="screen" style={styles.pane}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  pane: { flexBasis: 320, flexGrow: 1, flexShrink: 1 },
});
