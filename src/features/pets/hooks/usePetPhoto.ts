import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getPetPhotoOptions, type PetPhotoContent } from '@/services/api';

/** Loads a photo as a data URI, which keeps it out of the image cache on disk. */
export function usePetPhoto(photoId: string): UseQueryResult<PetPhotoContent> {
  return useQuery({ ...getPetPhotoOptions({ path: { photo_id: photoId } }), staleTime: 'static' });
}
