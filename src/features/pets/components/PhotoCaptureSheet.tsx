import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { LocalFile, PhotoCameraHandle } from '@/adapters/types';
import { Button, Column, ErrorNotice, IconButton, IllustratedMessage, Row } from '@/components/common';
import { Sheet } from '@/components/modal';
import { colors, radii, spacing } from '@/constants';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import { useAdapters } from '@/providers/AdaptersContext';
import { buildUploadOptions, type PetPhoto, uploadPetPhoto } from '@/services/api';
import { useDeviceStore } from '@/stores/deviceStore';

type PhotoCaptureSheetProps = { petId: string; kind: PetPhoto['kind']; title: string; onClose: () => void };

export function PhotoCaptureSheet({ petId, kind, title, onClose }: PhotoCaptureSheetProps) {
  const { PhotoCamera } = useAdapters();
  const permission = useCameraPermission();
  const camera = useRef<PhotoCameraHandle>(null);
  // A kiosk is mounted with its back to the wall.
  const [usesFrontCamera, setUsesFrontCamera] = useState(
    useDeviceStore((state) => state.binding?.role === 'kiosk'),
  );
  const [cameraStatus, setCameraStatus] = useState<'starting' | 'ready' | 'failed'>('starting');

  const capture = useMutation({
    mutationFn: async () => camera.current?.takePhoto(),
    meta: { isReadOnly: true },
  });
  const upload = useMutation({
    mutationFn: (file: LocalFile) =>
      uploadPetPhoto({ path: { pet_id: petId }, query: { kind }, ...buildUploadOptions(file) }),
    onSuccess: onClose,
  });
  const photo = capture.data;
  useEffect(() => () => photo?.remove(), [photo]);

  if (permission === 'denied' || cameraStatus === 'failed') {
    return (
      <Sheet footer={<Button label="Skip the photo" onPress={onClose} />} onClose={onClose} title={title}>
        <IllustratedMessage
          illustration="error"
          message="Photos are optional, so you can carry on without one."
          title="The camera is turned off"
        />
      </Sheet>
    );
  }

  function discardPhoto() {
    capture.reset();
    upload.reset();
  }

  const footer = photo ? (
    <Row>
      <Column fill>
        <Button disabled={upload.isPending} label="Retake" onPress={discardPhoto} variant="outline" />
      </Column>
      <Column fill>
        <Button label="Use photo" loading={upload.isPending} onPress={() => upload.mutate(photo)} />
      </Column>
    </Row>
  ) : (
    <Button
      disabled={cameraStatus !== 'ready'}
      icon="camera"
      label="Take photo"
      loading={capture.isPending}
      onPress={capture.mutate}
    />
  );

  return (
    <Sheet footer={footer} onClose={onClose} scrollable={false} title={title}>
      <View style={styles.viewfinder}>
        {permission === 'granted' && (
          <PhotoCamera
            facing={usesFrontCamera ? 'front' : 'back'}
            onError={() => setCameraStatus('failed')}
            onReady={() => setCameraStatus('ready')}
            ref={camera}
          />
        )}
        {photo ? (
          <Image
            accessible
            aria-label="The new photo"
            resizeMode="contain"
            source={{ uri: photo.uri }}
            style={styles.preview}
          />
        ) : (
          <IconButton
            icon="camera-reverse"
            label="Switch camera"
            onPress={() => setUsesFrontCamera(!usesFrontCamera)}
            style={styles.switchButton}
          />
        )}
      </View>
      <ErrorNotice error={capture.error ?? upload.error} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  viewfinder: { backgroundColor: colors.text, borderRadius: radii.card, flex: 1, overflow: 'hidden' },
  preview: { ...StyleSheet.absoluteFill, backgroundColor: colors.text },
  switchButton: { backgroundColor: colors.surface, position: 'absolute', right: spacing.md, top: spacing.md },
});
