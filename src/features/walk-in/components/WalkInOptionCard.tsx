import { Badge, Card, Icon, ItemSummary, type ItemSummaryProps, Row, Text } from '@/components/common';
import { useFormatters } from '@/hooks/useFormatters';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { getNextWalkInScreen, type WalkInDraft } from '../walkInSteps';

type WalkInOptionCardProps = Pick<ItemSummaryProps, 'leading' | 'title' | 'subtitle'> & {
  draft: WalkInDraft;
};

/** One service for one pet, with its earliest time or the reason why it has none. A press starts `draft`. */
export function WalkInOptionCard({ draft, ...summaryProps }: WalkInOptionCardProps) {
  const navigation = useStackNavigation();
  const { formatMoney, formatTime } = useFormatters();
  const { alreadyCheckedIn, coveringPlan, service, slot, unavailability } = draft.option;

  if (alreadyCheckedIn || !slot) {
    return (
      <Card muted>
        <ItemSummary titleVariant="heading" {...summaryProps} />
        <Text color="textMuted" variant="caption">
          {alreadyCheckedIn ? `${draft.pet.name} is already checked in for this.` : unavailability?.message}
        </Text>
      </Card>
    );
  }

  const trailing = (
    <>
      <Text color={coveringPlan ? 'purple' : 'text'} variant="label">
        {coveringPlan ? 'Included' : formatMoney(service.price)}
      </Text>
      <Icon color="inputBorder" name="chevron-forward" />
    </>
  );
  return (
    <Card onPress={() => navigation.navigate(getNextWalkInScreen(draft), { draft })}>
      <ItemSummary titleVariant="heading" trailing={trailing} {...summaryProps} />
      <Row gap="sm" wrap>
        <Badge icon="time" label={`Starts at ${formatTime(slot.start)}`} />
        {coveringPlan && <Badge icon="ribbon" label={coveringPlan.name} tone="purple" />}
      </Row>
    </Card>
  );
}
