import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants';

import { Card } from './Card';
import { Divider } from './Divider';
import { Icon } from './Icon';
import { ItemSummary, type ItemSummaryProps } from './ItemSummary';
import { Touchable } from './Touchable';

type ListRowProps = PropsWithChildren<ItemSummaryProps & { onPress?: () => void }>;

/** One card with a divider between its rows. */
export function ListGroup({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** A row of a `ListGroup`, with `children` under its summary. With `onPress`, it ends in a chevron. */
export function ListRow({ onPress, trailing, children, ...summaryProps }: ListRowProps) {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <ItemSummary trailing={trailing} {...summaryProps} />
        {children}
      </View>
    );
  }
  const trailingWithChevron = (
    <>
      {trailing}
      <Icon color="inputBorder" name="chevron-forward" size={20} />
    </>
  );
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <ItemSummary trailing={trailingWithChevron} {...summaryProps} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: spacing.xs },
  row: { gap: spacing.sm, justifyContent: 'center', minHeight: sizes.control, paddingVertical: spacing.md },
});
