import { useMutation } from '@tanstack/react-query';

import { Button, ErrorNotice } from '@/components/common';
import { Sheet } from '@/components/modal';
import { useIdlePause } from '@/hooks/useIdlePause';
import { useScreenSize } from '@/hooks/useScreenSize';
import { useAdapters } from '@/providers/AdaptersContext';
import type { CsvExport } from '@/services/api';

type ExportCsvButtonProps = { loadExport: () => Promise<CsvExport> };

/** Fetches an export and opens the system's share sheet. Sized for `AdminScreen`'s `headerControls`. */
export function ExportCsvButton({ loadExport }: ExportCsvButtonProps) {
  const { shareCsvFile } = useAdapters();
  const { isWide } = useScreenSize();
  const csvExport = useMutation({
    mutationFn: async () => {
      const { fileName, content } = await loadExport();
      await shareCsvFile(fileName, content);
    },
    meta: { isReadOnly: true },
  });
  // Touches on the share sheet never reach the app, so they cannot count as activity.
  useIdlePause(csvExport.isPending);

  return (
    <>
      <Button
        accessibilityLabel="Export CSV"
        icon="share-outline"
        label={isWide ? 'Export CSV' : 'Export'}
        loading={csvExport.isPending}
        onPress={csvExport.mutate}
        size="compact"
        variant="outline"
      />
      {csvExport.isError && (
        <Sheet onClose={csvExport.reset} title="The export didn't work">
          <ErrorNotice error={csvExport.error} onRetry={csvExport.mutate} />
        </Sheet>
      )}
    </>
  );
}
