import { z } from 'zod';

import { Column, Divider } from '@/components/common';
import { DateTimeField, OptionGroup, SubmitButton } from '@/components/form';
import { Sheet } from '@/components/modal';
import { useApiForm } from '@/hooks/useApiForm';
import { useToday } from '@/hooks/useWallClock';

import { type DateRange, findPreset, listPresets, PRESET_UNITS } from '../dateRanges';

const dateRangeSchema = z
  .object({ startDate: z.iso.date(), endDate: z.iso.date() })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: "The end date can't be before the start date.",
  });

type DateRangeSheetProps = { range: DateRange; onSelect: (range: DateRange) => void; onClose: () => void };

export function DateRangeSheet({ range, onSelect, onClose }: DateRangeSheetProps) {
  const presets = listPresets(useToday());
  const selectedPreset = findPreset(presets, range);
  const form = useApiForm({
    schema: dateRangeSchema,
    defaultValues: range,
    onSubmit: async (customRange) => onSelect(customRange),
  });

  function selectPreset(label: string) {
    const preset = presets.find((candidate) => candidate.label === label);
    if (preset) onSelect(preset.range);
  }

  return (
    <Sheet
      footer={<SubmitButton form={form} invalidMessage="Check the dates above." label="Show these dates" />}
      onClose={onClose}
      title="Choose dates"
    >
      <Column gap="sm">
        {PRESET_UNITS.map((unit) => (
          <OptionGroup
            key={unit}
            label={unit}
            onPress={selectPreset}
            options={presets
              .filter((preset) => preset.unit === unit)
              .map(({ label }) => ({ value: label, label }))}
            selectedValues={selectedPreset ? [selectedPreset.label] : []}
          />
        ))}
      </Column>
      <Divider />
      <DateTimeField control={form.control} label="Start date" name="startDate" />
      <DateTimeField control={form.control} label="End date" name="endDate" />
    </Sheet>
  );
}
