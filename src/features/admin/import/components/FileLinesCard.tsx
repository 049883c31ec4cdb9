import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Divider, Row, Text } from '@/components/common';
import { Sheet } from '@/components/modal';
import { spacing } from '@/constants';

const INLINE_LINE_COUNT = 3;

type FileLine = { lineNumber: number; detail: string };

type FileLinesCardProps = {
  message: string;
  sheetTitle: string;
  /** The server lists only the first of `totalCount` lines. */
  lines: FileLine[];
  totalCount: number;
};

/** A `message` about some lines of the file, with the first few under it and the others in a sheet. */
export function FileLinesCard({ message, sheetTitle, lines, totalCount }: FileLinesCardProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const total = totalCount.toLocaleString('en-US');

  return (
    <Card style={styles.card}>
      <Text weight="medium">{message}</Text>
      {lines.slice(0, INLINE_LINE_COUNT).map((line, index) => (
        <FileLineRow key={index} line={line} />
      ))}
      {lines.length > INLINE_LINE_COUNT && (
        <Button
          label={
            lines.length < totalCount ? `Show the first ${lines.length} of ${total}` : `Show all ${total}`
          }
          onPress={() => setIsSheetOpen(true)}
          size="compact"
          variant="soft"
        />
      )}
      {isSheetOpen && (
        <Sheet onClose={() => setIsSheetOpen(false)} scrollable={false} title={sheetTitle}>
          <FlashList
            data={lines}
            ItemSeparatorComponent={Divider}
            ListHeaderComponent={<Text color="textMuted">{message}</Text>}
            renderItem={({ item }) => <FileLineRow line={item} />}
            tabIndex={0}
          />
        </Sheet>
      )}
    </Card>
  );
}

function FileLineRow({ line }: { line: FileLine }) {
  return (
    <Row accessible align="flex-start" gap="sm" style={styles.row}>
      <Text style={styles.lineNumber} variant="caption" weight="bold">
        Line {line.lineNumber}
      </Text>
      <Text color="textMuted" style={styles.detail} variant="caption">
        {line.detail}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  row: { paddingVertical: spacing.sm },
  lineNumber: { minWidth: 56 },
  detail: { flex: 1 },
});
