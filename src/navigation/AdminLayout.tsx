import { type PropsWithChildren, useEffect } from 'react';

import { Column, Row } from '@/components/common';
import { ScreenFrame } from '@/components/layout';
import { SheetHost } from '@/components/modal';
import { AdminSidebar } from '@/features/admin/components/AdminSidebar';
import { StaffAlertBanner } from '@/features/admin/front-desk/components/StaffAlertBanner';
import { useIsManager } from '@/features/admin/hooks/useIsManager';
import { IdleTimer } from '@/features/session/components/IdleTimer';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useScreenSize } from '@/hooks/useScreenSize';
import { subscribeToChanges } from '@/services/socket';

type AdminLayoutProps = PropsWithChildren<{
  /** The section opened from the menu; undefined while the menu itself is showing. */
  sectionScreen: string | undefined;
  focusedScreen: string | undefined;
}>;

export function AdminLayout({ sectionScreen, focusedScreen, children }: AdminLayoutProps) {
  const { isWide } = useScreenSize();
  const isManager = useIsManager();
  useHardwareBack(sectionScreen === undefined);
  useEffect(() => subscribeToChanges(), []);

  return (
    <SheetHost>
      <ScreenFrame background="background">
        <Row align="stretch" fill gap="none">
          {isWide && <AdminSidebar activeScreen={sectionScreen} />}
          <Column fill gap="none">
            {focusedScreen !== 'Today' && <StaffAlertBanner />}
            {children}
          </Column>
        </Row>
      </ScreenFrame>
      {/* A desk stays open for staff until it is locked or the day ends. */}
      {isManager && <IdleTimer />}
    </SheetHost>
  );
}
