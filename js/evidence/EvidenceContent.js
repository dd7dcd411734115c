import {useCallback, useEffect, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Button, EmptyState, Skeleton} from '../components';
import {PdfPages} from '../reports/preview/PdfPages';
import {commonStrings, getRequestErrorMessage} from '../strings/common';
import {evidenceStrings} from '../strings/evidence';
import {getLogbookErrorMessage} from '../strings/syncProblems';
import {LogbookError, useLogbook} from '../sync';
import {radii, spacing} from '../theme';
import {HEIC_MIME_TYPE, PDF_MIME_TYPE} from './fileTypes';
import {hasPermanentError} from './uploadErrors';
import {useDisplayFile} from './useDisplayFile';
import {ZoomableImage} from './ZoomableImage';

const {viewer: viewerStrings} = evidenceStrings;

/** An `EmptyState` for the viewer, whose screen does not scroll by itself. */
export function ViewerMessage(props) {
  return (
    <ScrollView contentContainerStyle={styles.message}>
      <EmptyState tone="warning" {...props} />
    </ScrollView>
  );
}

function DownloadError({error, onRetry}) {
  const {offlineTitle, offlineMessage, failedTitle} = viewerStrings;
  const failureMessage = error instanceof LogbookError ? getLogbookErrorMessage(error) : getRequestErrorMessage(error);
  const content =
    error.code === 'network_error'
      ? {icon: 'cloud-off-outline', title: offlineTitle, message: offlineMessage}
      : {icon: 'alert-circle-outline', tone: 'error', title: failedTitle, message: failureMessage};
  return (
    <ViewerMessage {...content}>
      <Button label={commonStrings.retry} variant="tonal" onPress={onRetry} />
    </ViewerMessage>
  );
}

/** Shows one evidence file, or the reason why it cannot be shown. It must be keyed by the evidence's id. */
export function EvidenceContent({evidence}) {
  const {getEvidencePath} = useLogbook();
  const {data, error, isFetching, refetch} = useDisplayFile(evidence);
  const [unreadablePath, setUnreadablePath] = useState(null);
  const path = data?.path;
  const handleError = useCallback(() => setUnreadablePath(path), [path]);

  // An image first shows as the server's preview. Its original follows, for zooming and for sharing offline;
  // if that download fails, the preview stays and sharing tries again.
  useEffect(() => {
    getEvidencePath(evidence.id).catch(() => {});
  }, [evidence.id, getEvidencePath]);

  if (hasPermanentError(evidence)) {
    const message = evidenceStrings.fileProblem(evidence.errorCode, evidence);
    return (
      <ViewerMessage icon="file-alert-outline" tone="error" title={viewerStrings.refusedTitle} message={message} />
    );
  }
  if (error && !isFetching) {
    return <DownloadError error={error} onRetry={refetch} />;
  }
  if (!data) {
    return (
      <View accessible role="progressbar" aria-label={commonStrings.loading} style={styles.loading}>
        <Skeleton height="80%" radius={radii.field} />
      </View>
    );
  }
  if (path === unreadablePath) {
    const isAwaitingPreview = evidence.mimeType === HEIC_MIME_TYPE && evidence.uploadState === 'pending';
    const message = isAwaitingPreview ? viewerStrings.awaitingPreviewMessage : viewerStrings.unreadableMessage;
    return <ViewerMessage icon="file-alert-outline" title={viewerStrings.unreadableTitle} message={message} />;
  }
  return evidence.mimeType === PDF_MIME_TYPE ? (
    <PdfPages key={path} path={path} />
  ) : (
    <ZoomableImage uri={data.uri} label={evidence.fileName} onError={handleError} />
  );
}

const styles = StyleSheet.create({
  message: {flexGrow: 1, paddingHorizontal: spacing.lg},
  loading: {flex: 1, padding: spacing.lg},
});
