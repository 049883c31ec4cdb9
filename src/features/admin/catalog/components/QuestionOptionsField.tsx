import { type FieldValues, useController } from 'react-hook-form';

import { Button, Column, IconButton, Row } from '@/components/common';
import { FieldFrame, type FieldProps, Input } from '@/components/form';

/** One input for each answer of a choice question. Holds a list of strings, which may be blank. */
export function QuestionOptionsField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
}: FieldProps<Values, Parsed>) {
  const { field, fieldState } = useController({ control, name });
  const options: string[] = field.value;

  function changeOption(changedIndex: number, text: string) {
    field.onChange(options.map((option, index) => (index === changedIndex ? text : option)));
  }

  function removeOption(removedIndex: number) {
    field.onChange(options.filter((_, index) => index !== removedIndex));
  }

  return (
    <FieldFrame error={fieldState.error?.message} label={label}>
      <Column gap="sm">
        {options.map((option, index) => (
          <Row gap="xs" key={index}>
            <Column fill>
              <Input
                invalid={fieldState.invalid}
                label={`Choice ${index + 1}`}
                onChangeText={(text) => changeOption(index, text)}
                value={option}
              />
            </Column>
            <IconButton
              color="textMuted"
              icon="remove-circle-outline"
              label={`Remove choice ${index + 1}`}
              onPress={() => removeOption(index)}
            />
          </Row>
        ))}
        <Button
          icon="add"
          label="Add a choice"
          onPress={() => field.onChange([...options, ''])}
          size="compact"
          variant="soft"
        />
      </Column>
    </FieldFrame>
  );
}
