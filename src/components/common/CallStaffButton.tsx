import { useMutation } from '@tanstack/react-query';

import { useIdlePause } from '@/hooks/useIdlePause';
import { callStaffMutation, type StaffAlertInput } from '@/services/api';

import { Button, type ButtonProps } from './Button';
import { Notice } from './Notice';

type CallStaffButtonProps = StaffAlertInput & Pick<ButtonProps, 'size' | 'variant'>;

/** The way out of a dead end: raises an alert on Today. */
export function CallStaffButton({ topic, size, variant = 'outline' }: CallStaffButtonProps) {
  const callStaff = useMutation(callStaffMutation());
  useIdlePause(callStaff.isSuccess);

  if (callStaff.isSuccess) {
    return (
      <Notice message="Someone will be with you shortly." title="We've told our staff." tone="success" />
    );
  }
  return (
    <>
      {callStaff.isError && (
        <Notice message="Please come to the front desk." title="We couldn't call our staff." tone="error" />
      )}
      <Button
        icon="notifications-outline"
        label="Call staff"
        loading={callStaff.isPending}
        onPress={() => callStaff.mutate({ body: { topic } })}
        size={size}
        variant={variant}
      />
    </>
  );
}
