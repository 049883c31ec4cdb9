import { useQuery } from '@tanstack/react-query';

import { useAdapters } from '@/providers/AdaptersContext';

/** Asks for the camera when first used in a session. A failed request counts as a denial. */
export function useCameraPermission(): 'pending' | 'granted' | 'denied' {
  const { requestCameraPermission } = useAdapters();
  const permission = useQuery({
    queryKey: ['cameraPermission'],
    queryFn: requestCameraPermission,
    staleTime: 'static',
  });
  if (permission.isPending) return 'pending';
  return permission.data ? 'granted' : 'denied';
}
