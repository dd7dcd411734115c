import {Button, EmptyState, Header, Screen} from '../../components';
import {commonStrings} from '../../strings/common';
import {reportStrings} from '../../strings/reports';
import {PdfPreview} from './PdfPreview';
import {PdfProgress} from './PdfProgress';
import {useTemporaryPdf} from './useTemporaryPdf';

const strings = reportStrings.preview;

/**
 * The screen for a PDF made on the phone: generating, failed, then the preview.
 * See `useTemporaryPdf` for `createFile`. `getNotices(file)` returns the banners for its result.
 */
export function GeneratedPdfPreview({title, createFile, getNotices}) {
  const {status, file, retry} = useTemporaryPdf(createFile);

  if (status === 'generating') {
    return <PdfProgress title={title} message={strings.generating} />;
  }
  if (status === 'failed') {
    return (
      <Screen header={<Header title={title} />}>
        <EmptyState icon="file-alert-outline" tone="error" title={strings.failedTitle} message={strings.failedMessage}>
          <Button label={commonStrings.retry} onPress={retry} />
        </EmptyState>
      </Screen>
    );
  }
  return <PdfPreview title={title} paths={[file.path]} notices={getNotices?.(file)} />;
}
