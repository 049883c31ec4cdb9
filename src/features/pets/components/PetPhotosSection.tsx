import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, QueryContent, Row, Section, Text } from '@/components/common';
import { colors, radii, spacing } from '@/constants';
import { listPetPhotosOptions, type Pet, type PetPhoto } from '@/services/api';

import { PhotoCaptureSheet } from './PhotoCaptureSheet';
import { PhotoOverlay } from './PhotoOverlay';
import { PhotoViewerSheet } from './PhotoViewerSheet';
import { VaccineVerificationCard } from './VaccineVerificationCard';

type PetPhotosSectionProps = {
  pet: Pet;
  forStaff?: boolean;
  /** Starts with the camera open for the portrait. */
  opensCamera?: boolean;
};

export function PetPhotosSection({ pet, forStaff = false, opensCamera }: PetPhotosSectionProps) {
  const photosQuery = useQuery(listPetPhotosOptions({ path: { pet_id: pet.id } }));
  return (
    <Section title={forStaff ? 'Photos and vaccines' : 'Photos'}>
      <QueryContent query={photosQuery} skeletonCount={1}>
        {(photos) => (
          <Row align="stretch">
            <PhotoTile
              kind="portrait"
              opensCamera={opensCamera}
              petId={pet.id}
              photos={photos}
              title="Pet photo"
            />
            <PhotoTile
              kind="vaccine_certificate"
              petId={pet.id}
              photos={photos}
              title="Vaccine certificate"
            />
          </Row>
        )}
      </QueryContent>
      {forStaff && <VaccineVerificationCard pet={pet} />}
    </Section>
  );
}

type PhotoTileProps = {
  petId: string;
  kind: PetPhoto['kind'];
  photos: PetPhoto[];
  title: string;
  opensCamera?: boolean;
};

function PhotoTile({ petId, kind, photos, title, opensCamera = false }: PhotoTileProps) {
  const [openSheet, setOpenSheet] = useState<'viewer' | 'camera' | null>(opensCamera ? 'camera' : null);
  const photo = photos.find((candidate) => candidate.kind === kind);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <Card onPress={() => setOpenSheet(photo ? 'viewer' : 'camera')} style={styles.tile}>
        <View style={styles.thumbnail}>
          {photo ? (
            <PhotoOverlay photoId={photo.id} />
          ) : (
            <>
              <Icon color="primary" name="camera" size={28} />
              <Text color="primary" variant="badge">
                Add
              </Text>
            </>
          )}
        </View>
        <Text align="center" variant="caption" weight="bold">
          {title}
        </Text>
      </Card>
      {openSheet === 'viewer' && photo && (
        <PhotoViewerSheet
          onClose={closeSheet}
          onRetake={() => setOpenSheet('camera')}
          photoId={photo.id}
          title={title}
        />
      )}
      {openSheet === 'camera' && (
        <PhotoCaptureSheet kind={kind} onClose={closeSheet} petId={petId} title={title} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: spacing.sm, padding: spacing.sm },
  thumbnail: {
    alignItems: 'center',
    backgroundColor: colors.primarySoft,
    borderRadius: radii.input,
    height: 110,
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
