import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button, ErrorNotice, Row, Text } from '@/components/common';
import { FieldFrame, type FieldProps, type Option, OptionGroup } from '@/components/form';
import { spacing } from '@/constants';
import { type CatalogTags, getCatalogTagsOptions } from '@/services/api';
import { toggleItem } from '@/utils/lists';

import { formatTag, SUGGESTED_ROOM_TYPES, SUGGESTED_SKILL_TAGS } from '../tags';

import { NewTagSheet } from './NewTagSheet';

const tagKinds = {
  skillTags: {
    suggestions: SUGGESTED_SKILL_TAGS,
    addLabel: 'New skill',
    addHint: 'For example, hand stripping or cat handling.',
  },
  roomTypes: {
    suggestions: SUGGESTED_ROOM_TYPES,
    addLabel: 'New room type',
    addHint: 'For example, drying room or yard.',
  },
};

type TagFieldProps<Values extends FieldValues, Parsed> = FieldProps<Values, Parsed> & {
  kind: keyof CatalogTags;
  /** Holds a list of tags instead of one. */
  multiple?: boolean;
  /** The label of an extra chip that sets the value to null. */
  noneLabel?: string;
};

/** Chips for the suggested tags and those that the location uses, with a button that adds another. */
export function TagField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
  kind,
  multiple = false,
  noneLabel,
}: TagFieldProps<Values, Parsed>) {
  const { field, fieldState } = useController({ control, name });
  const tagsQuery = useQuery(getCatalogTagsOptions());
  const [addedTags, setAddedTags] = useState<string[]>([]);
  const [isAdding, setIsAdding] = useState(false);
  const { suggestions, addLabel, addHint } = tagKinds[kind];

  const selectedValues: (string | null)[] = multiple ? field.value : [field.value];
  const tags = new Set([...suggestions, ...(tagsQuery.data?.[kind] ?? []), ...addedTags, ...selectedValues]);
  const options: Option<string | null>[] = [...tags].flatMap((tag) =>
    tag ? { value: tag, label: formatTag(tag) } : [],
  );
  if (noneLabel) options.push({ value: null, label: noneLabel });

  function handlePress(tag: string | null) {
    field.onChange(multiple ? toggleItem(selectedValues, tag) : tag);
  }

  function handleAdd(tag: string) {
    setAddedTags([...addedTags, tag]);
    if (!selectedValues.includes(tag)) handlePress(tag);
  }

  return (
    <FieldFrame error={fieldState.error?.message} hint={hint}>
      <Row style={styles.header}>
        <Text style={styles.label} variant="caption" weight="bold">
          {label}
        </Text>
        <Button
          icon="add"
          label={addLabel}
          onPress={() => setIsAdding(true)}
          size="compact"
          style={styles.addButton}
          variant="link"
        />
      </Row>
      <OptionGroup
        appearance="chips"
        label={label}
        multiple={multiple}
        onPress={handlePress}
        options={options}
        selectedValues={selectedValues}
      />
      <ErrorNotice error={!tagsQuery.data && tagsQuery.error} onRetry={tagsQuery.refetch} />
      {isAdding && (
        <NewTagSheet hint={addHint} onAdd={handleAdd} onClose={() => setIsAdding(false)} title={addLabel} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: -6, marginTop: -spacing.md },
  label: { flex: 1 },
  addButton: { gap: spacing.xs, paddingHorizontal: 0 },
});
