import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

/** While `enabled`, asks before navigation removes the screen. */
export function UnsavedChangesGuard({ enabled }: { enabled: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(enabled, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <DiscardChangesSheet
      onClose={() => setBlockedAction(null)}
      onDiscard={() => navigation.dispatch(blockedAction)}
    />
  );
}

export function DiscardChangesSheet({ onDiscard, onClose }: { onDiscard: () => void; onClose: () => void }) {
  return (
    <ConfirmSheet
      cancelLabel="Keep editing"
      confirmLabel="Discard changes"
      message="What you entered on this screen hasn't been saved."
      onClose={onClose}
      onConfirm={onDiscard}
      title="Leave without saving?"
    />
  );
}
