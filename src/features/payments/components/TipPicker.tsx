import { useState } from 'react';

import { FieldFrame, type Option, OptionGroup } from '@/components/form';
import type { PaymentQuote } from '@/services/api';
import { formatNameList } from '@/utils/text';

import type { Purchase } from '../quotes';
import type { TipChoice } from '../tips';

import { CustomTipSheet } from './CustomTipSheet';

type TipValue = 'none' | 'custom' | number;

type TipPickerProps = {
  purchase: Purchase;
  quote: PaymentQuote;
  choice: TipChoice;
  onChange: (choice: TipChoice) => void;
};

export function TipPicker({ purchase, quote, choice, onChange }: TipPickerProps) {
  const [isTyping, setIsTyping] = useState(false);
  const label = `Add a tip for ${formatNameList(quote.tipRecipientNames)}?`;
  const selectedValue = choice.customAmount ? 'custom' : (choice.percent ?? 'none');
  const options: Option<TipValue>[] = [
    { value: 'none', label: 'No tip' },
    ...quote.tipOptions.map(({ percent }) => ({ value: percent, label: `${percent}%` })),
    { value: 'custom', label: 'Other' },
  ];

  function selectValue(value: TipValue) {
    if (value === 'custom') setIsTyping(true);
    else onChange(value === 'none' ? {} : { percent: value });
  }

  function applyCustomAmount(customAmount: string) {
    setIsTyping(false);
    onChange({ customAmount });
  }

  return (
    <FieldFrame label={label}>
      <OptionGroup label={label} onPress={selectValue} options={options} selectedValues={[selectedValue]} />
      {isTyping && (
        <CustomTipSheet
          onClose={() => setIsTyping(false)}
          onConfirm={applyCustomAmount}
          purchase={purchase}
          total={quote.total}
        />
      )}
    </FieldFrame>
  );
}
