import {getCycleForDate} from 'cpd-rules';
import {FirstPullGate} from '../reports/FirstPullGate';
import {FirstRegistrationGate} from '../reports/FirstRegistrationGate';
import {evidenceExportStrings as strings} from '../strings/evidenceExport';
import {useUser} from '../sync';
import {ExportFailure} from './ExportFailure';
import {ExportPreview} from './ExportPreview';
import {ExportProgress} from './ExportProgress';
import {useEvidenceExport} from './useEvidenceExport';

function EvidenceExport({cycle}) {
  const {status, progress, failureKind, result, restart} = useEvidenceExport(cycle);
  if (status === 'running') {
    return <ExportProgress progress={progress} />;
  }
  if (status === 'failed') {
    return <ExportFailure kind={failureKind} cycle={cycle} onRetry={restart} />;
  }
  return <ExportPreview cycle={cycle} result={result} onExportAgain={restart} />;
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
