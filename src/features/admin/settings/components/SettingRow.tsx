import { type ComponentType, useState } from 'react';

import { type IconName, IconTile, ListRow } from '@/components/common';
import type { Tone } from '@/constants';
import type { LocationSettings } from '@/services/api';

export type SettingSheetProps = { settings: LocationSettings; onClose: () => void };

type SettingRowProps = { title: string; value: string; icon: IconName; tone: Tone; onPress?: () => void };

type EditableRowProps = Omit<SettingRowProps, 'onPress'> & {
  settings: LocationSettings;
  sheet: ComponentType<SettingSheetProps>;
};

export function SettingRow({ title, value, icon, tone, onPress }: SettingRowProps) {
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
export function EditableSettingRow({ settings, sheet: EditorSheet, ...rowProps }: EditableRowProps) {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <SettingRow onPress={() => setIsEditing(true)} {...rowProps} />
      {isEditing && <EditorSheet onClose={() => setIsEditing(false)} settings={settings} />}
    </>
  );
}
