import type { StaticScreenProps } from '@react-navigation/native';

import { FormCard, TextField } from '@/components/form';
import { DestructiveAction } from '@/components/modal';
import { EditorScreen } from '@/features/admin/components/EditorScreen';
import { TagField } from '@/features/admin/components/TagField';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { archiveRoom, createRoom, type Room, updateRoom, zRoomInput } from '@/services/api';
import { integerText } from '@/utils/validation';

const roomSchema = zRoomInput.extend({ capacity: integerText.pipe(zRoomInput.shape.capacity) });

export function RoomEditorScreen({ route }: StaticScreenProps<{ room?: Room }>) {
  const { room } = route.params;
  const navigation = useStackNavigation();
  const form = useRecordForm({
    schema: roomSchema,
    defaultValues: {
      name: room?.name ?? '',
      roomType: room?.roomType ?? '',
      capacity: String(room?.capacity ?? 1),
    },
    onSubmit: async (body) =>
      room ? updateRoom({ path: { room_id: room.id }, body }) : createRoom({ body }),
    onSuccess: navigation.goBack,
  });
  const { control } = form;

  return (
    <EditorScreen form={form} submitLabel="Save room" title={room ? 'Edit room' : 'New room'}>
      <FormCard>
        <TextField control={control} label="Name" name="name" onNext={() => form.setFocus('capacity')} />
        <TextField
          control={control}
          hint="How many pets fit at the same time."
          keyboardType="number-pad"
          label="Capacity"
          name="capacity"
        />
      </FormCard>
      <FormCard>
        <TagField
          control={control}
          hint="A service takes any free room of the type it needs."
          kind="roomTypes"
          label="Room type"
          name="roomType"
        />
      </FormCard>
      {room && (
        <DestructiveAction
          confirmLabel="Yes, delete"
          label="Delete room"
          message="Nothing more will be booked in it. Past visits are kept."
          onConfirm={() => archiveRoom({ path: { room_id: room.id } })}
          onSuccess={() => form.exitForm(navigation.goBack)}
          title={`Delete ${room.name}?`}
        />
      )}
    </EditorScreen>
  );
}
