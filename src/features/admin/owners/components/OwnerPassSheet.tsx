import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import { Notice, QueryContent, Text } from '@/components/common';
import { DestructiveAction, Sheet } from '@/components/modal';
import { getOwnerPassOptions, type OwnerDetails, reissueOwnerPass } from '@/services/api';

export function OwnerPassSheet({ owner, onClose }: { owner: OwnerDetails; onClose: () => void }) {
  const path = { owner_id: owner.id };
  const passQuery = useQuery(getOwnerPassOptions({ path }));
  const [isReissued, setIsReissued] = useState(false);

  const footer = isReissued ? (
    <Notice
      message={owner.email ? `The new pass is on its way to ${owner.email}.` : 'This is the new pass.'}
      tone="success"
    />
  ) : (
    <DestructiveAction
      confirmLabel="Yes, replace it"
      icon="refresh"
      label="Replace this pass"
      message="The current pass stops working at once."
      onConfirm={() => reissueOwnerPass({ path })}
      onSuccess={() => setIsReissued(true)}
      title={`Replace ${owner.firstName}'s pass?`}
    />
  );

  return (
    <Sheet footer={footer} onClose={onClose} title={`${owner.firstName}'s pass`}>
      <QueryContent query={passQuery} skeletonCount={2}>
        {({ imageUri }) => (
          <Image
            accessible
            aria-label="The pass's QR code"
            source={{ uri: imageUri }}
            style={styles.qrCode}
          />
        )}
      </QueryContent>
      <Text align="center" color="textMuted">
        Showing this to the kiosk replaces typing a phone number. {owner.firstName} can take a photo of it.
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  qrCode: { alignSelf: 'center', height: 240, width: 240 },
});
