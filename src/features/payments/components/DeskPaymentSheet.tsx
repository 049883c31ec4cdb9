import { useState } from 'react';

import { OptionGroup } from '@/components/form';
import { StaffCredentialSheet } from '@/features/staff-clock/components/StaffCredentialSheet';
import { useFormatters } from '@/hooks/useFormatters';
import type { ManualPaymentInput } from '@/services/api';
import { Column, Text } from '@/components/common';
import { CallStaffButton } from '@/features/front-desk/components/CallStaffButton';

import type { TenderSheetProps } from './types';

const METHOD_OPTIONS = [
  { value: 'cash', label: 'Cash' },
  { value: 'terminal', label: 'Card terminal' },
] as const;

export function DeskPaymentSheet({ amount, onSubmit, onClose }: TenderSheetProps) {
  const { formatMoney } = useFormatters();
  const [method, setMethod] = useState<ManualPaymentInput['method']>('cash');

  return (
    <StaffCredentialSheet
      onClose={onClose}
      onCredential={(credential) => onSubmit({ manualPayment: { method, ...credential } })}
      submitLabel={`Confirm ${formatMoney(amount)} received`}
      title={`Pay our staff ${formatMoney(amount)}`}
    >
      <Column gap="sm">
        <CallStaffButton size="compact" topic="payment" variant="soft" />
        <Text variant="caption" weight="bold">
          For staff: how was it paid?
        </Text>
        <OptionGroup label="Paid by" onPress={setMethod} options={METHOD_OPTIONS} selectedValues={[method]} />
      </Column>
    </StaffCredentialSheet>
  );
}
