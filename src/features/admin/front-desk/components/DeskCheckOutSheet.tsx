import { useMutation } from '@tanstack/react-query';

import { Button, ErrorNotice, Text } from '@/components/common';
import { Sheet } from '@/components/modal';
import { type BoardVisit, checkOutAtDeskMutation } from '@/services/api';
import { waitForRefetch } from '@/services/queryClient';

export function DeskCheckOutSheet({ visit, onClose }: { visit: BoardVisit; onClose: () => void }) {
  const checkOut = useMutation({ ...checkOutAtDeskMutation(), onSettled: waitForRefetch });

  const footer = (
    <>
      <Button
        label="Yes, check out"
        loading={checkOut.isPending}
        onPress={() => checkOut.mutate({ path: { visit_id: visit.id } }, { onSuccess: onClose })}
      />
      <Button label="Not yet" onPress={onClose} variant="outline" />
    </>
  );
  return (
    <Sheet footer={footer} onClose={onClose} title={`Check ${visit.pet.name} out?`}>
      <Text color="textMuted">{"Nothing is due. This ends the visit and can't be undone."}</Text>
      <ErrorNotice error={checkOut.error} />
    </Sheet>
  );
}
