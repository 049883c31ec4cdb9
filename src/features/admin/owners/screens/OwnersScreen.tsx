import { useState } from 'react';

import { Button } from '@/components/common';
import { AdminScreen } from '@/components/layout';
import { useIsManager } from '@/features/admin/hooks/useIsManager';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { OwnerFormSheet } from '../components/OwnerFormSheet';
import { OwnerSearch } from '../components/OwnerSearch';

export function OwnersScreen() {
  const navigation = useStackNavigation();
  const isManager = useIsManager();
  const [isAdding, setIsAdding] = useState(false);

  function openOwner(ownerId: string) {
    setIsAdding(false);
    navigation.navigate('OwnerDetails', { ownerId });
  }

  return (
    <AdminScreen
      headerControls={
        isManager && (
          <Button
            icon="cloud-upload-outline"
            label="Import"
            onPress={() => navigation.navigate('OwnerImport')}
            size="compact"
            variant="outline"
          />
        )
      }
      primaryAction={{ icon: 'add', label: 'Add owner', onPress: () => setIsAdding(true) }}
      scrollable={false}
      title="Owners"
    >
      <OwnerSearch onSelect={openOwner} />
      {isAdding && <OwnerFormSheet onClose={() => setIsAdding(false)} onSaved={openOwner} />}
    </AdminScreen>
  );
}
