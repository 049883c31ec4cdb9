import { StyleSheet } from 'react-native';

import { Column, ListGroup, Section, Text } from '@/components/common';
import { spacing } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';
import type { AuditEntry } from '@/services/api';
import { joinDetails } from '@/utils/text';

/** A titled section of who changed what. Renders nothing without entries. */
export function ChangeHistory({ entries }: { entries: AuditEntry[] }) {
  const { formatDateTime } = useFormatters();
  if (entries.length === 0) return null;
  return (
    <Section title="Changes">
      <ListGroup>
        {entries.map(({ id, summary, reason, actorName, createdAt }) => (
          <Column accessible gap="none" key={id} style={styles.entry}>
            <Text weight="medium">{summary}</Text>
            {reason ? <Text variant="caption">“{reason}”</Text> : null}
            <Text color="textMuted" variant="caption">
              {joinDetails(actorName, formatDateTime(createdAt))}
            </Text>
          </Column>
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  entry: { paddingVertical: spacing.md },
});
