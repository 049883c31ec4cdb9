import { z } from 'zod';

import { FormSheet, TextField } from '@/components/form';
import { useApiForm } from '@/hooks/useApiForm';
import { zRoomInput } from '@/services/api';

// Lower case is the stored form, so typing the name of an existing chip selects that chip.
const tagSchema = z.object({ tag: z.string().trim().toLowerCase().pipe(zRoomInput.shape.roomType) });

type NewTagSheetProps = { title: string; hint: string; onAdd: (tag: string) => void; onClose: () => void };

export function NewTagSheet({ title, hint, onAdd, onClose }: NewTagSheetProps) {
  const form = useApiForm({
    schema: tagSchema,
    defaultValues: { tag: '' },
    onSubmit: async ({ tag }) => onAdd(tag),
    onSuccess: onClose,
  });
  return (
    <FormSheet form={form} onClose={onClose} submitLabel="Add" title={title}>
      <TextField control={form.control} hint={hint} label="Name" name="tag" onSubmitEditing={form.submit} />
    </FormSheet>
  );
}
