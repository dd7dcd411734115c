import {Button, EmptyState, Header, Screen} from '../../components';
import {commonStrings} from '../../strings/common';
import {reportStrings} from '../../strings/reports';
import {PdfPreview} from './PdfPreview';
import {PdfProgress} from './PdfProgress';
import {useExportTask} from './useExportTask';

const strings = reportStrings.preview;

/**
 * The screen for a PDF made on the phone: generating, failed, then the preview.
 * `createFile(services, outputDirectory)` resolves to `{path}`, and `getNotices` returns the banners for that result.
 */
export function GeneratedPdfPreview({title, createFile, getNotices}) {
  const {status, result, restart, keepFiles} = useExportTask(({services, outputDirectory}) =>
    createFile(services, outputDirectory),
  );

  if (status === 'running') {
    return <PdfProgress title={title} message={strings.generating} />;
  }
  if (status === 'failed') {
    return (
      <Screen header={<Header title={title} />}>
        <EmptyState icon="file-alert-outline" tone="error" title={strings.failedTitle} message={strings.failedMessage}>
          <Button label={commonStrings.retry} onPress={restart} />
        </EmptyState>
      </Screen>
    );
  }
  return <PdfPreview title={title} paths={[result.path]} notices={getNotices(result)} onShared={keepFiles} />;
}
