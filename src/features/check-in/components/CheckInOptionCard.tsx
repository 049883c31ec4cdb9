import type { ReactNode } from 'react';

import { Badge, Button, Card, CheckMark, ChoiceCard, ItemSummary, Row, Text } from '@/components/common';
import { DetailsBadge } from '@/features/pets/components/DetailsBadge';
import { PetPortrait } from '@/features/pets/components/PetPortrait';
import { useFormatters } from '@/hooks/useFormatters';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { CheckInOption } from '@/services/api';
import { formatNameList, joinDetails } from '@/utils/text';

type OptionProps = { option: CheckInOption; selected?: boolean };

export function CheckInOptionCard({
  option,
  selected = false,
  onToggle,
}: OptionProps & { onToggle: () => void }) {
  if (option.kind === 'visit') return <OpenVisitCard option={option} />;
  if (!option.eligible) {
    return (
      <Card muted>
        <OptionSummary option={option} />
        <Text color="textMuted" variant="caption">
          {option.reason}
        </Text>
      </Card>
    );
  }
  return (
    <ChoiceCard onPress={onToggle} role="checkbox" selected={selected}>
      <OptionSummary option={option} selected={selected} trailing={<CheckMark checked={selected} />} />
      <Row gap="sm" wrap>
        <DetailsBadge isComplete={option.missingFields.length === 0} />
        <ReadyTimeBadge option={option} selected={selected} />
        {option.appointment && option.planName ? (
          <Badge icon="ribbon" label={`Covered by ${option.planName}`} tone="purple" />
        ) : null}
      </Row>
    </ChoiceCard>
  );
}

function OpenVisitCard({ option }: OptionProps) {
  const navigation = useStackNavigation();
  const { appointment, hasAddOns, pet } = option;
  const addOnNames = appointment?.addOns.map(({ name }) => name) ?? [];

  return (
    <Card>
      <OptionSummary option={option} />
      <Row gap="sm" wrap>
        <Badge icon="checkmark-circle" label="Checked in" tone="success" />
        <ReadyTimeBadge option={option} />
        {addOnNames.length > 0 && <Badge icon="sparkles" label={formatNameList(addOnNames)} tone="pink" />}
      </Row>
      {appointment && (hasAddOns || addOnNames.length > 0) && (
        <Button
          accessibilityLabel={`Change add-ons for ${pet.name}`}
          label="Change add-ons"
          onPress={() => navigation.navigate('ChangeAddOns', { appointment })}
          size="compact"
          variant="outline"
        />
      )}
    </Card>
  );
}

function OptionSummary({ option, selected, trailing }: OptionProps & { trailing?: ReactNode }) {
  const { formatTime } = useFormatters();
  const { appointment, pet, planName } = option;
  return (
    <ItemSummary
      leading={<PetPortrait pet={pet} selected={selected} size={56} />}
      subtitle={
        appointment
          ? joinDetails(appointment.service.name, formatTime(appointment.start))
          : `${planName} member`
      }
      title={pet.name}
      titleVariant="heading"
      trailing={trailing}
    />
  );
}

function ReadyTimeBadge({ option: { estimatedReadyAt }, selected }: OptionProps) {
  const { formatTime } = useFormatters();
  if (!estimatedReadyAt) return null;
  return (
    <Badge label={`Ready around ${formatTime(estimatedReadyAt)}`} tone={selected ? 'plain' : 'primary'} />
  );
}
