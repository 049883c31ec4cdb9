import type { PropsWithChildren } from 'react';

import { Button, IllustratedMessage, Notice } from '@/components/common';
import { AdminScreen } from '@/components/layout';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { Booking } from '@/services/api';

import { AppointmentSummaryCard } from './AppointmentSummaryCard';

type BookingConfirmationProps = PropsWithChildren<{
  screenTitle: string;
  title: string;
  booking: Booking;
  ownerEmail: string | null;
}>;

/** The whole screen after a booking or a move. `children` are further buttons. */
export function BookingConfirmation({
  screenTitle,
  title,
  booking,
  ownerEmail,
  children,
}: BookingConfirmationProps) {
  const navigation = useStackNavigation();

  return (
    <AdminScreen
      footer={<Button label="Done" onPress={navigation.goBack} />}
      title={screenTitle}
      width="form"
    >
      <IllustratedMessage
        illustration="success"
        message={ownerEmail ? `A confirmation is on its way to ${ownerEmail}.` : undefined}
        title={title}
      >
        {!ownerEmail && (
          <Notice
            message={`${booking.ownerName} has no e-mail address, so please tell them the time.`}
            tone="warning"
          />
        )}
        <AppointmentSummaryCard appointment={booking} />
        {children}
      </IllustratedMessage>
    </AdminScreen>
  );
}
