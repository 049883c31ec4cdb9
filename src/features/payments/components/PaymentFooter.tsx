import { Button, Notice, Text } from '@/components/common';
import { useFormatters } from '@/hooks/useFormatters';
import { useOwner } from '@/hooks/useOwner';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useIsOnline } from '@/stores/connectionStore';
import { isZeroAmount } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import type { PaymentMethod } from '../hooks/usePaymentMethods';
import type { TipAmounts } from '../tips';

type PaymentFooterProps = {
  /** Before the tip. */
  total: string;
  amounts: TipAmounts;
  method: PaymentMethod;
  onConfirm: (method: PaymentMethod) => void;
};

const labelSuffixes = { savedCard: '', newCard: ' by card', desk: ' at the desk' };

export function PaymentFooter({
  total,
  amounts: { tip, totalWithTip },
  method,
  onConfirm,
}: PaymentFooterProps) {
  const navigation = useStackNavigation();
  const owner = useOwner();
  const isOnline = useIsOnline();
  const { formatMoney } = useFormatters();

  // Staff can waive the price while this screen is open.
  if (isZeroAmount(totalWithTip)) {
    return (
      <>
        <Notice message="There's nothing left to pay." tone="success" />
        <Button label="Go back to finish" onPress={navigation.goBack} />
      </>
    );
  }

  const caption = joinDetails(
    !isZeroAmount(tip) && `${formatMoney(total)} + ${formatMoney(tip)} tip`,
    owner.maskedEmail && 'Receipt by e-mail',
  );
  return (
    <>
      <Text align="center" color="textMuted" variant="caption">
        {caption}
      </Text>
      <Button
        disabled={!isOnline}
        icon={method.kind === 'desk' ? undefined : 'lock-closed'}
        label={`Pay ${formatMoney(totalWithTip)}${labelSuffixes[method.kind]}`}
        onPress={() => onConfirm(method)}
      />
    </>
  );
}
