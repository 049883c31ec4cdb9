import { Badge, Card, Column, Icon, Row, Section, Text } from '@/components/common';
import type { ImportReport } from '@/services/api';

export function ImportColumns({ report }: { report: ImportReport }) {
  const { usedColumns, unusedColumns } = report;
  return (
    <>
      <Section title="Columns used">
        <Card>
          {usedColumns.map(({ header, usedAs }, index) => (
            <Row accessible aria-label={`${header}, used as ${usedAs}`} gap="sm" key={index} role="group">
              <Column fill>
                <Text color="textMuted" variant="caption">
                  {header}
                </Text>
              </Column>
              <Icon color="inputBorder" name="arrow-forward" size={16} />
              <Column fill>
                <Text variant="caption" weight="bold">
                  {usedAs}
                </Text>
              </Column>
            </Row>
          ))}
        </Card>
      </Section>
      {unusedColumns.length > 0 && (
        <Section title="Columns not used">
          <Card>
            <Row gap="sm" wrap>
              {unusedColumns.map((header, index) => (
                <Badge key={index} label={header} tone="neutral" />
              ))}
            </Row>
          </Card>
        </Section>
      )}
    </>
  );
}
