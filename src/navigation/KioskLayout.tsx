import { type PropsWithChildren, useEffect } from 'react';

import { SheetHost } from '@/components/modal';
import { IdleTimer } from '@/features/session/components/IdleTimer';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { resetSession } from '@/services/session';
import { useSessionStore } from '@/stores/sessionStore';

export function KioskLayout({ isAtHome, children }: PropsWithChildren<{ isAtHome: boolean }>) {
  useHardwareBack(isAtHome);

  // Going back to Home ends the session, as Start over does.
  useEffect(() => {
    const { session, flow } = useSessionStore.getState();
    if (isAtHome && (session || flow)) resetSession();
  }, [isAtHome]);

  return (
    <SheetHost>
      {children}
      {!isAtHome && <IdleTimer />}
    </SheetHost>
  );
}
