import { type PropsWithChildren, type ReactNode, useId, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useSheetStore = create(() => ({ sheets: new Map<string, ReactNode>() }));

/** Draws open sheets over `children`, in the tree: iOS shows no native Modal over a sibling Modal. */
export function SheetHost({ children }: PropsWithChildren) {
  const sheets = useSheetStore((state) => state.sheets);
  return (
    <View style={styles.fill}>
      <View aria-hidden={sheets.size > 0} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {[...sheets].map(([id, sheet], index) => (
        <View aria-hidden={index < sheets.size - 1} key={id} style={styles.layer}>
          {sheet}
        </View>
      ))}
    </View>
  );
}

/**
 * Renders `children` in the `SheetHost`, outside the React contexts of the calling screen and one commit later.
 * A `TextInput`'s state therefore belongs inside `children`: a late `value` reverts the native text.
 */
export function SheetPortal({ children }: PropsWithChildren) {
  const id = useId();

  useLayoutEffect(() => {
    useSheetStore.setState(({ sheets }) => ({ sheets: new Map(sheets).set(id, children) }));
  }, [id, children]);

  useLayoutEffect(() => () => removeSheet(id), [id]);

  return null;
}

function removeSheet(removedId: string): void {
  useSheetStore.setState(({ sheets }) => ({
    sheets: new Map([...sheets].filter(([id]) => id !== removedId)),
  }));
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
});
