import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Card, Column, IllustratedMessage, Row, Tabs, Text } from '@/components/common';
import { colors, radii, spacing } from '@/constants';
import { useScreenSize } from '@/hooks/useScreenSize';
import type { Dashboard } from '@/services/api';

import { ExpectedPetCard, HerePetCard, ReadyPetCard } from './BoardCards';

const COLUMN_NAMES = ['expected', 'here', 'ready'] as const;

type ColumnName = (typeof COLUMN_NAMES)[number];

const columnText = {
  expected: { title: 'Expected', tabLabel: 'Expected', emptyMessage: 'Nobody else is booked today.' },
  here: { title: 'Here now', tabLabel: 'Here', emptyMessage: 'Pets appear here as they check in.' },
  ready: { title: 'Ready for pick-up', tabLabel: 'Ready', emptyMessage: 'Open a pet to mark it ready.' },
};

export function BoardColumns({ dashboard }: { dashboard: Dashboard }) {
  const { isTablet } = useScreenSize();
  const [selectedName, setSelectedName] = useState<ColumnName>('expected');

  if (COLUMN_NAMES.every((name) => dashboard[name].length === 0)) {
    return (
      <IllustratedMessage
        illustration="empty"
        message="Today's bookings and check-ins show up here as they happen."
        title="No pets here or expected"
      />
    );
  }
  if (!isTablet) {
    const options = COLUMN_NAMES.map((name) => ({
      value: name,
      label: `${columnText[name].tabLabel} ${dashboard[name].length}`,
    }));
    return (
      <>
        <Tabs onChange={setSelectedName} options={options} value={selectedName} />
        <CardList dashboard={dashboard} name={selectedName} />
      </>
    );
  }
  return (
    <Row align="flex-start" gap="screen" style={styles.columns}>
      {COLUMN_NAMES.map((name) => (
        <Column fill key={name}>
          <Row gap="sm" wrap>
            <Text aria-level={2} role="heading" variant="label">
              {columnText[name].title}
            </Text>
            <Badge label={String(dashboard[name].length)} tone="plain" />
          </Row>
          <CardList dashboard={dashboard} name={name} />
        </Column>
      ))}
    </Row>
  );
}

function CardList({ dashboard, name }: { dashboard: Dashboard; name: ColumnName }) {
  const { title, emptyMessage } = columnText[name];
  return (
    <Column aria-label={title} role="group">
      {renderCards(dashboard, name)}
      {dashboard[name].length === 0 && (
        <Card muted style={styles.emptyCard}>
          <Text align="center" color="textMuted" variant="caption">
            {emptyMessage}
          </Text>
        </Card>
      )}
    </Column>
  );
}

function renderCards(dashboard: Dashboard, name: ColumnName): ReactElement[] {
  switch (name) {
    case 'expected':
      return dashboard.expected.map((card) => <ExpectedPetCard card={card} key={card.appointmentId} />);
    case 'here':
      return dashboard.here.map((card) => <HerePetCard card={card} key={card.visitId} />);
    case 'ready':
      return dashboard.ready.map((card) => <ReadyPetCard card={card} key={card.visitId} />);
  }
}

const styles = StyleSheet.create({
  columns: { marginTop: spacing.sm },
  emptyCard: {
    borderColor: colors.controlBorder,
    borderRadius: radii.button,
    borderStyle: 'dashed',
    justifyContent: 'center',
    minHeight: 108,
  },
});
