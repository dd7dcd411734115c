import {useNavigation} from '@react-navigation/native';
import {Banner, useSnackbar} from '../components';
import {getRejectionMessage, syncProblemStrings} from '../strings/syncProblems';
import {useLogbook} from '../sync';
import {hasServerVersion} from './syncProblems';
import {useLogbookAction} from './useLogbookAction';
import {useRejectionActions} from './useRejectionActions';

/** Discarding an activity that the server never accepted deletes it, so that goes through `onDelete`. */
export function RejectedActivityBanner({activity, onEdit, onDelete}) {
  const {retryAction, discardAction} = useRejectionActions(activity.id);
  const {title, fix} = syncProblemStrings.rejected;
  const isFixedByEditing = activity.syncError.code !== 'activity_limit_reached';
  return (
    <Banner
      tone="error"
      title={title}
      message={getRejectionMessage(activity.syncError)}
      actions={[
        ...(isFixedByEditing ? [{label: fix, onPress: onEdit}] : []),
        retryAction,
        hasServerVersion(activity) ? discardAction : {...discardAction, onPress: onDelete},
      ]}
    />
  );
}

export function OrphanedActivityBanner({activity, onDelete}) {
  const navigation = useNavigation();
  const {saveActivityAsNew} = useLogbook();
  const showSnackbar = useSnackbar();
  const runAction = useLogbookAction();
  const {title, message, saveAsNew, savedAsNew} = syncProblemStrings.orphaned;

  async function replaceActivity() {
    const {id} = await saveActivityAsNew(activity.id);
    navigation.setParams({activityId: id});
    showSnackbar(savedAsNew);
  }

  return (
    <Banner
      tone="warning"
      title={title}
      message={message}
      actions={[
        {label: saveAsNew, onPress: () => runAction(replaceActivity)},
        {label: syncProblemStrings.rejected.discard, onPress: onDelete},
      ]}
    />
  );
}
