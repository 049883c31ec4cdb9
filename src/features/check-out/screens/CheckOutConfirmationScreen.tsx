import type { StaticScreenProps } from '@react-navigation/native';

import { Card, IconTile, ItemSummary } from '@/components/common';
import { ConfirmationScreen } from '@/components/layout';
import { ReceiptCard } from '@/features/payments/components/ReceiptCard';
import type { Payment } from '@/services/api';
import { formatNameList } from '@/utils/text';

export function CheckOutConfirmationScreen({
  route,
}: StaticScreenProps<{ petNames: string[]; payment?: Payment }>) {
  const { petNames, payment } = route.params;
  return (
    <ConfirmationScreen
      message={`See you next time, ${formatNameList(petNames)}.`}
      title="You're all checked out!"
    >
      {payment ? (
        <ReceiptCard payment={payment} />
      ) : (
        <Card>
          <ItemSummary
            leading={<IconTile icon="checkmark-circle" size={44} tone="success" />}
            title="Nothing to pay"
          />
        </Card>
      )}
    </ConfirmationScreen>
  );
}
