import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { Button, IllustratedMessage, QueryContent } from '@/components/common';
import { StepScreen } from '@/components/layout';
import { spacing } from '@/constants';
import { useOpenFlow } from '@/hooks/useOpenFlow';
import { useOwner } from '@/hooks/useOwner';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { listOwnerMembershipsOptions } from '@/services/api';
import { resetSession } from '@/services/session';
import { useSessionStore } from '@/stores/sessionStore';

import { AddPetButton } from '../components/AddPetButton';
import { PetCard } from '../components/PetCard';
import { usePets } from '../hooks/usePets';

export function PetListScreen() {
  const navigation = useStackNavigation();
  const owner = useOwner();
  const petsQuery = usePets();
  const { data: memberships = [] } = useQuery(listOwnerMembershipsOptions({ path: { owner_id: owner.id } }));
  const petCount = petsQuery.data?.length;
  const openPetEditor = () => navigation.navigate('PetEditor', {});

  return (
    <StepScreen
      contentHasTitle={petCount === 0}
      footer={petCount === 0 ? <AddPetButton size="regular" variant="primary" /> : <NextActions />}
      scrollable={!petCount}
      step={2}
      subtitle="Tap a pet to add details or a photo."
      title={`Your pets, ${owner.firstName}`}
    >
      <QueryContent query={petsQuery} skeletonCount={2}>
        {(pets) =>
          pets.length === 0 ? (
            <IllustratedMessage
              illustration="empty"
              message="It only takes a name to get started."
              title="No pets yet"
            />
          ) : (
            <FlashList
              data={pets}
              keyExtractor={(pet) => pet.id}
              ListFooterComponent={
                <Button
                  icon="add"
                  label="Add another pet"
                  onPress={openPetEditor}
                  size="compact"
                  style={styles.item}
                  variant="soft"
                />
              }
              renderItem={({ item: pet }) => (
                <View style={styles.item}>
                  <PetCard
                    memberships={memberships}
                    onPress={() => navigation.navigate('PetEditor', { pet })}
                    pet={pet}
                  />
                </View>
              )}
            />
          )
        }
      </QueryContent>
    </StepScreen>
  );
}

/** A new owner chooses what to do next; anyone else returns to the flow that they came from. */
function NextActions() {
  const navigation = useStackNavigation();
  const openFlow = useOpenFlow();
  const isRegistering = useSessionStore((state) => state.flow === 'register');

  if (!isRegistering) return <Button label="Continue" onPress={navigation.goBack} />;
  return (
    <>
      <Button label="Start a walk-in" onPress={() => openFlow('walkIn')} />
      <Button label="Done" onPress={resetSession} variant="outline" />
    </>
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: spacing.md },
});
