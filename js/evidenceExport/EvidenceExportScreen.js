import {getCycleForDate} from 'cpd-rules';
import {FirstPullGate} from '../reports/FirstPullGate';
import {FirstRegistrationGate} from '../reports/FirstRegistrationGate';
import {useExportTask} from '../reports/preview/useExportTask';
import {useToday} from '../services/useToday';
import {evidenceExportStrings as strings} from '../strings/evidenceExport';
import {useApiClient, useLogbook, useUser} from '../sync';
import {ExportFailure} from './ExportFailure';
import {ExportPreview} from './ExportPreview';
import {ExportProgress} from './ExportProgress';
import {runEvidenceExport} from './runEvidenceExport';

function EvidenceExport({cycle}) {
  const client = useApiClient();
  const logbook = useLogbook();
  const today = useToday();
  const {status, progress, error, result, restart, keepFiles} = useExportTask(task =>
    runEvidenceExport({...task, client, logbook, cycle, today}),
  );

  if (status === 'running') {
    return <ExportProgress progress={progress} />;
  }
  if (status === 'failed') {
    return <ExportFailure kind={error.kind ?? 'phone'} cycle={cycle} onRetry={restart} />;
  }
  return <ExportPreview cycle={cycle} result={result} onExportAgain={restart} onShared={keepFiles} />;
}

export function EvidenceExportScreen({route}) {
  const cycle = getCycleForDate(route.params.cycleStartDate, useUser().profession);
  return (
    <FirstPullGate key={cycle.startDate} title={strings.title}>
      <FirstRegistrationGate title={strings.title} cycle={cycle}>
        <EvidenceExport cycle={cycle} />
      </FirstRegistrationGate>
    </FirstPullGate>
  );
}
