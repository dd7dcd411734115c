import {Banner, Button, EmptyState} from '../components';
import {commonStrings, getRequestErrorMessage} from '../strings/common';
import {courseStrings} from '../strings/courses';

function isOffline(failure) {
  return failure.code === 'network_error';
}

/** Fills a screen that has nothing to show because of `failure`. */
export function LoadFailure({failure, title, onRetry}) {
  return (
    <EmptyState
      icon={isOffline(failure) ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={isOffline(failure) ? 'warning' : 'error'}
      title={isOffline(failure) ? courseStrings.offlineTitle : title}
      message={getRequestErrorMessage(failure)}>
      <Button label={commonStrings.retry} onPress={onRetry} />
    </EmptyState>
  );
}

/** Says that the results shown date from `updatedAt` because of `failure`. */
export function StaleResultsBanner({failure, updatedAt, onRetry}) {
  return isOffline(failure) ? (
    <Banner tone="warning" icon="cloud-off-outline" message={courseStrings.offline(updatedAt)} />
  ) : (
    <Banner
      tone="warning"
      message={courseStrings.refreshFailed(updatedAt)}
      actions={[{label: commonStrings.retry, onPress: onRetry}]}
    />
  );
}
