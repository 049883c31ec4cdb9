import { Image, StyleSheet } from 'react-native';

import { Button, QueryContent } from '@/components/common';
import { DestructiveAction, Sheet } from '@/components/modal';
import { colors, radii } from '@/constants';
import { deletePetPhoto } from '@/services/api';

import { usePetPhoto } from '../hooks/usePetPhoto';

type PhotoViewerSheetProps = { photoId: string; title: string; onRetake: () => void; onClose: () => void };

export function PhotoViewerSheet({ photoId, title, onRetake, onClose }: PhotoViewerSheetProps) {
  const photoQuery = usePetPhoto(photoId);
  const footer = (
    <>
      <Button icon="camera" label="Take a new photo" onPress={onRetake} size="compact" variant="soft" />
      <DestructiveAction
        confirmLabel="Yes, remove"
        label="Remove photo"
        message="You can take a new one at any time."
        onConfirm={() => deletePetPhoto({ path: { photo_id: photoId } })}
        onSuccess={onClose}
        title="Remove this photo?"
      />
    </>
  );

  return (
    <Sheet footer={footer} onClose={onClose} scrollable={false} title={title}>
      <QueryContent query={photoQuery} skeletonCount={1}>
        {({ dataUri }) => (
          <Image
            accessible
            aria-label={title}
            resizeMode="contain"
            source={{ uri: dataUri }}
            style={styles.photo}
          />
        )}
      </QueryContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: { backgroundColor: colors.background, borderRadius: radii.card, flex: 1 },
});
