import { type ComponentType, useState } from 'react';

import { type IconName, IconTile, ListRow } from '@/components/common';
import type { Tone } from '@/constants';
import type { LocationSettings } from '@/services/api';

export type SettingSheetProps = { settings: LocationSettings; onClose: () => void };

type SettingValueRowProps = {
  title: string;
  value: string;
  icon: IconName;
  tone: Tone;
  onPress?: () => void;
};

type EditableSettingRowProps = Omit<SettingValueRowProps, 'onPress'> & {
  settings: LocationSettings;
  sheet: ComponentType<SettingSheetProps>;
};

export function SettingValueRow({ title, value, icon, tone, onPress }: SettingValueRowProps) {
  return (
    <ListRow
      leading={<IconTile icon={icon} size={40} tone={tone} />}
      onPress={onPress}
      subtitle={value}
      title={title}
    />
  );
}

/** A setting's current value. Pressing it opens `sheet` to change it. */
export function EditableSettingRow({ settings, sheet: EditorSheet, ...rowProps }: EditableSettingRowProps) {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <SettingValueRow onPress={() => setIsEditing(true)} {...rowProps} />
      {isEditing && <EditorSheet onClose={() => setIsEditing(false)} settings={settings} />}
    </>
  );
}
