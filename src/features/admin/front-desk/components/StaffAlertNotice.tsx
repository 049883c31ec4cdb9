import { useMutation } from '@tanstack/react-query';

import { Button, ErrorNotice, Notice } from '@/components/common';
import { useScheduleFormatters } from '@/features/admin/hooks/useScheduleFormatters';
import { dismissAlertMutation, type StaffAlert } from '@/services/api';
import { waitForRefetch } from '@/services/queryClient';
import { joinDetails } from '@/utils/text';

const titlesByTopic = {
  general: 'Someone needs help',
  lookup: 'Someone needs help finding their account',
  registration: 'Someone needs help registering',
  pets: "Someone needs help with a pet's details",
  check_in: 'Someone needs help checking in',
  add_ons: 'Someone needs help with add-ons',
  walk_in: 'Someone needs help with a walk-in',
  membership: 'Someone needs help with a membership',
  check_out: 'Someone needs help checking out',
  payment: 'Someone needs help paying',
} satisfies Record<StaffAlert['topic'], string>;

export function StaffAlertNotice({ alert }: { alert: StaffAlert }) {
  const { formatRelativeTime } = useScheduleFormatters();
  const dismissAlert = useMutation({ ...dismissAlertMutation(), onSettled: waitForRefetch });

  const dismissButton = (
    <Button
      accessibilityLabel={`Dismiss the call from ${alert.deviceName}`}
      label="Dismiss"
      loading={dismissAlert.isPending}
      onPress={() => dismissAlert.mutate({ path: { alert_id: alert.id } })}
      size="compact"
      variant="outline"
    />
  );
  return (
    <>
      <Notice
        action={dismissButton}
        announce
        message={joinDetails(alert.deviceName, formatRelativeTime(alert.createdAt))}
        title={titlesByTopic[alert.topic]}
        tone="warning"
      />
      <ErrorNotice error={dismissAlert.error} />
    </>
  );
}
