import { AdminScreen } from '@/components/layout';

export function OwnerImportScreen() {
  return <AdminScreen title="OwnerImport" />;
}
