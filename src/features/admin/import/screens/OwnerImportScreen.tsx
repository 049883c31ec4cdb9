import { useNavigation } from '@react-navigation/native';

import type { OwnerImport } from '@/services/api';

import { ImportFailure } from '../components/ImportFailure';
import { ImportIntro } from '../components/ImportIntro';
import { ImportPreview } from '../components/ImportPreview';
import { ImportProgress } from '../components/ImportProgress';
import { ImportQuestion } from '../components/ImportQuestion';
import { ImportResult } from '../components/ImportResult';
import { useFileUpload } from '../hooks/useFileUpload';
import { useImportJob } from '../hooks/useImportJob';

export function OwnerImportScreen() {
  const upload = useFileUpload();
  const { createdImport, chooseFile } = upload;
  if (!createdImport) return <ImportIntro upload={upload} />;
  return <ImportStep createdImport={createdImport} key={createdImport.id} onChooseFile={chooseFile} />;
}

/** Shows the step that matches the import's status on the server. */
function ImportStep({
  createdImport,
  onChooseFile,
}: {
  createdImport: OwnerImport;
  onChooseFile: () => void;
}) {
  const { goBack } = useNavigation();
  const job = useImportJob(createdImport);
  const { status, errorCode, report } = job.ownerImport;
  const stepProps = { job, onChooseFile };

  if (errorCode === 'date_order_required')
    return <ImportQuestion key={errorCode} optionName="dateOrder" {...stepProps} />;
  if (errorCode === 'weight_unit_required')
    return <ImportQuestion key={errorCode} optionName="weightUnit" {...stepProps} />;
  if (status === 'preview_failed' || status === 'import_failed') return <ImportFailure {...stepProps} />;
  if (status === 'ready' && report) return <ImportPreview onDone={goBack} report={report} {...stepProps} />;
  if (status === 'completed' && report)
    return <ImportResult onDone={goBack} report={report} {...stepProps} />;
  return <ImportProgress job={job} />;
}
