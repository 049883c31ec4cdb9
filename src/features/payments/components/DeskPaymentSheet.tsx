import { useState } from 'react';

import { CallStaffButton, Column, IconTile, ListGroup, ListRow, Section, Text } from '@/components/common';
import { Sheet } from '@/components/modal';
import { StaffCredentialSheet } from '@/features/staff-clock/components/StaffCredentialSheet';
import { useFormatters } from '@/hooks/useFormatters';
import { useIdlePause } from '@/hooks/useIdlePause';
import type { ManualPaymentInput } from '@/services/api';

import type { TenderSheetProps } from './types';

const confirmationTitles = { cash: 'Paid in cash', terminal: 'Paid by card terminal' };

/** The owner calls staff, who name the method and then confirm it with their PIN or badge. */
export function DeskPaymentSheet({ amount, onSubmit, onClose }: TenderSheetProps) {
  const { formatMoney } = useFormatters();
  const [method, setMethod] = useState<ManualPaymentInput['method']>();
  useIdlePause(true);

  if (method) {
    return (
      <StaffCredentialSheet
        onClose={() => setMethod(undefined)}
        onCredential={(credential) => onSubmit({ manualPayment: { method, ...credential } })}
        submitLabel={`Confirm ${formatMoney(amount)} received`}
        title={confirmationTitles[method]}
      >
        <Text color="textMuted">
          Staff: confirm that you took <Text weight="bold">{formatMoney(amount)}</Text>.
        </Text>
      </StaffCredentialSheet>
    );
  }
  return (
    <Sheet onClose={onClose} title="Pay at the desk">
      <Column gap="none">
        <Text align="center" variant="display">
          {formatMoney(amount)}
        </Text>
        <Text align="center" color="textMuted">
          Our staff will take your payment and confirm it here.
        </Text>
      </Column>
      <CallStaffButton topic="payment" variant="primary" />
      <Section title="For staff: how was it paid?">
        <ListGroup>
          <ListRow
            leading={<IconTile icon="cash" size={40} tone="success" />}
            onPress={() => setMethod('cash')}
            title="Cash"
          />
          <ListRow
            leading={<IconTile icon="card" size={40} />}
            onPress={() => setMethod('terminal')}
            title="Card terminal"
          />
        </ListGroup>
      </Section>
    </Sheet>
  );
}
