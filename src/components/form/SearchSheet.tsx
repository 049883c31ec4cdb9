import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Divider, Icon, Text, Touchable } from '@/components/common';
import { Sheet } from '@/components/modal';
import { sizes, spacing } from '@/constants';

import { Input } from './Input';
import type { Option } from './types';

type OptionSearchProps = {
  options: readonly Option<string>[];
  selectedValue: string | null;
  /** Also offers the typed text itself. */
  allowCustomValue?: boolean;
  onSelect: (value: string) => void;
};

type SearchSheetProps = OptionSearchProps & { title: string; onClose: () => void };

export function SearchSheet({ title, onClose, ...searchProps }: SearchSheetProps) {
  return (
    <Sheet onClose={onClose} scrollable={false} title={title}>
      <OptionSearch {...searchProps} />
    </Sheet>
  );
}

function OptionSearch({ options, selectedValue, allowCustomValue = false, onSelect }: OptionSearchProps) {
  const [searchText, setSearchText] = useState('');
  const customValue = searchText.trim();
  const query = customValue.toLowerCase();
  const matches = options.filter(({ label }) => label.toLowerCase().includes(query));
  if (allowCustomValue && query && !matches.some(({ label }) => label.toLowerCase() === query)) {
    matches.push({ value: customValue, label: `Use “${customValue}”` });
  }

  return (
    <>
      <Input
        icon="search"
        label="Search"
        onChangeText={setSearchText}
        placeholder={allowCustomValue ? 'Search, or type your own' : 'Search'}
        value={searchText}
      />
      <FlashList
        data={matches}
        ItemSeparatorComponent={Divider}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(option) => option.value}
        ListEmptyComponent={
          <Text align="center" color="textMuted">
            {query ? 'Nothing matches. Try fewer letters.' : 'Start typing above.'}
          </Text>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <Touchable onPress={() => onSelect(item.value)} style={styles.option}>
            <Text style={styles.label} weight={item.value === selectedValue ? 'bold' : 'regular'}>
              {item.label}
            </Text>
            {item.value === selectedValue && <Icon color="primary" name="checkmark" />}
          </Touchable>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: sizes.control,
    paddingHorizontal: spacing.xs,
  },
  label: { flex: 1 },
});
