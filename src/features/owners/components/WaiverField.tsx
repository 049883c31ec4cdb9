import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { Button, Column, Text } from '@/components/common';
import { CheckboxField, type FieldProps } from '@/components/form';
import { Sheet } from '@/components/modal';
import { useIdlePause } from '@/hooks/useIdlePause';
import { useLocation } from '@/hooks/useLocation';

export function WaiverField<Values extends FieldValues, Parsed>({
  control,
  name,
}: Omit<FieldProps<Values, Parsed>, 'label'>) {
  const { waiverText } = useLocation();
  const { field } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  useIdlePause(isOpen);

  function acceptWaiver() {
    field.onChange(true);
    setIsOpen(false);
  }

  return (
    <Column gap="sm">
      <Button
        icon="document-text-outline"
        label="Read the waiver"
        onPress={() => setIsOpen(true)}
        size="compact"
        variant="soft"
      />
      <CheckboxField control={control} label="I accept the waiver" name={name} />
      {isOpen && (
        <Sheet
          footer={<Button label="Accept" onPress={acceptWaiver} />}
          onClose={() => setIsOpen(false)}
          title="Our waiver"
        >
          <Text>{waiverText}</Text>
        </Sheet>
      )}
    </Column>
  );
}
