import { CallStaffButton, IllustratedMessage } from '@/components/common';
import { StepScreen } from '@/components/layout';
import { MyPetsButton } from '@/features/pets/components/MyPetsButton';
import type { Unavailability } from '@/services/api';

const textsByReason = {
  closed: { title: "We're closed right now", message: 'Please come back during our opening hours.' },
  closing_soon: {
    title: "We're closing soon",
    message: "There isn't enough time left today. Our staff can book you another day.",
  },
  fully_booked: { title: "We're fully booked today", message: 'Our staff can book you another day.' },
  no_staff: {
    title: 'Nobody is clocked in',
    message: 'No one who takes walk-ins is on duty right now. Please ask us when to come back.',
  },
  no_room: {
    title: 'No room is ready for walk-ins',
    message: 'Our staff may still find a way to fit you in.',
  },
} satisfies Record<Unavailability['reason'], { title: string; message: string }>;

const noServicesText = {
  title: "Walk-ins aren't set up yet",
  message: 'Our staff will be glad to help you.',
};

/** Shown when no service has a slot today. `reason` is undefined if the location has no services. */
export function NoOpenings({ reason }: { reason?: Unavailability['reason'] }) {
  const footer = (
    <>
      <CallStaffButton topic="walk_in" variant="primary" />
      <MyPetsButton size="regular" variant="outline" />
    </>
  );
  return (
    <StepScreen contentHasTitle footer={footer} step={2} title="Walk-in">
      <IllustratedMessage illustration="empty" {...(reason ? textsByReason[reason] : noServicesText)} />
    </StepScreen>
  );
}
