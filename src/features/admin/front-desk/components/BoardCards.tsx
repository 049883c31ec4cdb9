import { Badge } from '@/components/common';
import { useScheduleFormatters } from '@/features/admin/hooks/useScheduleFormatters';
import { useFormatters } from '@/hooks/useFormatters';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { ExpectedCard, HereCard, ReadyCard } from '@/services/api';
import { formatDuration } from '@/utils/dates';
import { isZeroAmount } from '@/utils/money';
import { getFirstName, joinDetails } from '@/utils/text';

import { BoardCardFrame } from './BoardCardFrame';

export function ExpectedPetCard({ card }: { card: ExpectedCard }) {
  const navigation = useStackNavigation();
  const { formatTime } = useFormatters();
  return (
    <BoardCardFrame
      caption={joinDetails(card.staffName && getFirstName(card.staffName), card.roomName)}
      card={card}
      onPress={() => navigation.navigate('AppointmentDetails', { appointmentId: card.appointmentId })}
      subtitle={joinDetails(card.description, formatTime(card.start))}
    >
      {card.lateMin > 0 && <Badge label={`${formatDuration(card.lateMin)} late`} tone="error" />}
      {card.hasMissingDetails && <Badge label="Details missing" tone="warning" />}
    </BoardCardFrame>
  );
}

export function HerePetCard({ card }: { card: HereCard }) {
  const navigation = useStackNavigation();
  const { isToday, formatRelativeTime } = useScheduleFormatters();
  const arrival = `In ${isToday(card.checkedInAt) ? 'at' : 'since'} ${formatRelativeTime(card.checkedInAt)}`;
  return (
    <BoardCardFrame
      caption={joinDetails(card.staffName ? getFirstName(card.staffName) : arrival, card.roomName)}
      card={card}
      onPress={() => navigation.navigate('VisitDetails', { visitId: card.visitId })}
      subtitle={joinDetails(card.isWalkIn && 'Walk-in', card.description)}
    >
      {card.bookedUntil !== null && <Badge label={`Until ${formatRelativeTime(card.bookedUntil)}`} />}
      {card.hasAnswers && <Badge label="Read answers" tone="warning" />}
    </BoardCardFrame>
  );
}

export function ReadyPetCard({ card }: { card: ReadyCard }) {
  const navigation = useStackNavigation();
  const { formatMoney } = useFormatters();
  const amountText = isZeroAmount(card.amountDue) ? 'Nothing' : formatMoney(card.amountDue);
  return (
    <BoardCardFrame
      caption={card.ownerEmailed ? 'Owner e-mailed' : 'Call the owner'}
      card={card}
      onPress={() => navigation.navigate('VisitDetails', { visitId: card.visitId })}
      subtitle={card.description}
    >
      <Badge label={`${amountText} due`} tone="success" />
    </BoardCardFrame>
  );
}
