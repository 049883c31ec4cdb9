import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { Button, Column, ErrorNotice, Text } from '@/components/common';
import { Keypad } from '@/components/form';
import { Sheet } from '@/components/modal';
import { useFormatters } from '@/hooks/useFormatters';
import { queryClient } from '@/services/queryClient';
import { isZeroAmount } from '@/utils/money';

import { getQuoteOptions, type Purchase } from '../quotes';
import { parsePartialAmount } from '../tips';

type CustomTipSheetProps = {
  purchase: Purchase;
  /** Before the tip. Its fraction digits are those of the currency. */
  total: string;
  /** Called once the server has accepted `tip` and its quote is cached. */
  onConfirm: (tip: string) => void;
  onClose: () => void;
};

export function CustomTipSheet({ purchase, total, onConfirm, onClose }: CustomTipSheetProps) {
  const { formatMoney } = useFormatters();
  const [text, setText] = useState('');
  const fractionDigits = total.split('.')[1]?.length ?? 0;
  const tip = text.replace(/\.$/, '') || '0';
  const exceedsTotal = Number(tip) > Number(total);
  const quoteRequest = useMutation({
    mutationFn: () => queryClient.fetchQuery(getQuoteOptions({ ...purchase, tip })),
    meta: { isReadOnly: true },
  });

  function changeText(nextText: string) {
    quoteRequest.reset();
    setText(parsePartialAmount(nextText, fractionDigits) ?? text);
  }

  const footer = (
    <>
      <ErrorNotice error={quoteRequest.error} />
      <Button
        disabled={isZeroAmount(tip)}
        label="Add tip"
        loading={quoteRequest.isPending}
        onPress={() => quoteRequest.mutate(undefined, { onSuccess: () => onConfirm(tip) })}
      />
    </>
  );
  return (
    <Sheet footer={footer} onClose={onClose} title="Your tip">
      <Column accessible aria-live="polite" gap="none">
        <Text align="center" color={text ? 'text' : 'textMuted'} variant="display">
          {formatMoney(tip)}
          {text.endsWith('.') ? '.' : ''}
        </Text>
        <Text align="center" color={exceedsTotal ? 'warning' : 'textMuted'} variant="caption">
          {exceedsTotal ? "That's more than" : 'Added to'} your {formatMoney(total)} bill
        </Text>
      </Column>
      <Keypad
        disabled={quoteRequest.isPending}
        extraCharacter={fractionDigits > 0 ? '.' : undefined}
        onChange={changeText}
        value={text}
      />
    </Sheet>
  );
}
