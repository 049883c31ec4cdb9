import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Card,
  ErrorNotice,
  Icon,
  IllustratedMessage,
  Initials,
  ItemSummary,
  QueryContent,
  Row,
} from '@/components/common';
import { Input } from '@/components/form';
import { spacing } from '@/constants';
import { PetPortrait } from '@/features/pets/components/PetPortrait';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useLocation } from '@/hooks/useLocation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useScreenSize } from '@/hooks/useScreenSize';
import { type OwnerSearchResult, searchOwners, searchOwnersInfiniteQueryKey } from '@/services/api';
import { formatPhone } from '@/utils/phones';
import { formatNameList, joinDetails } from '@/utils/text';

const SEARCH_DELAY_MS = 200;
const MAX_PORTRAITS = 4;

type OwnerSearchProps = { onSelect: (ownerId: string) => void };

/** A search box over a list of owners that fills the rest of its parent. */
export function OwnerSearch({ onSelect }: OwnerSearchProps) {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const ownersQuery = usePagedQuery({
    queryKey: searchOwnersInfiniteQueryKey({ query: { search } }),
    fetchPage: (pageQuery, signal) => searchOwners({ query: { search, ...pageQuery }, signal }),
    keepPreviousItems: true,
  });
  const emptyText = search
    ? { title: 'No owner matches', message: 'Try the start of a name, a pet, a phone number or an e-mail.' }
    : {
        title: 'No owners yet',
        message: 'Owners appear here when they register at the kiosk, or when you add them.',
      };

  return (
    <>
      <Input
        icon="search"
        label="Search owners"
        maxLength={100}
        onChangeText={setSearchText}
        placeholder="Name, pet, phone or e-mail"
        returnKeyType="search"
        value={searchText}
      />
      <QueryContent query={ownersQuery} skeletonCount={4}>
        {(owners) => (
          <FlashList
            data={owners}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            keyExtractor={(owner) => owner.id}
            ListEmptyComponent={<IllustratedMessage illustration="empty" {...emptyText} />}
            ListFooterComponent={<ErrorNotice error={ownersQuery.error} onRetry={ownersQuery.refetch} />}
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={() =>
              ownersQuery.hasNextPage && ownersQuery.fetchNextPage({ cancelRefetch: false })
            }
            renderItem={({ item }) => <OwnerCard onPress={() => onSelect(item.id)} owner={item} />}
          />
        )}
      </QueryContent>
    </>
  );
}

function OwnerCard({ owner, onPress }: { owner: OwnerSearchResult; onPress: () => void }) {
  const { country } = useLocation();
  const { isLarge } = useScreenSize();
  const petNames = formatNameList(owner.pets.map((pet) => pet.name));
  const trailing = (
    <Row gap="xs">
      {isLarge &&
        owner.pets.slice(0, MAX_PORTRAITS).map((pet) => <PetPortrait key={pet.id} pet={pet} size={40} />)}
      <Icon color="inputBorder" name="chevron-forward" size={20} />
    </Row>
  );
  return (
    <Card onPress={onPress} style={styles.card}>
      <ItemSummary
        leading={<Initials name={owner.fullName} />}
        subtitle={joinDetails(formatPhone(owner.phone, country), isLarge && owner.email, petNames)}
        title={owner.fullName}
        trailing={trailing}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, paddingVertical: spacing.md },
});
