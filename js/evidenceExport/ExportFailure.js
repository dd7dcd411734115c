import {useNavigation} from '@react-navigation/native';
import {Button, EmptyState, Header, Screen} from '../components';
import {commonStrings} from '../strings/common';
import {evidenceExportStrings as strings} from '../strings/evidenceExport';

/** `kind` is that of an `ExportError`. Offline, the summary is the action that can succeed, so it comes first. */
export function ExportFailure({kind, cycle, onRetry}) {
  const navigation = useNavigation();
  const isOffline = kind === 'offline';
  const actions = [
    {label: commonStrings.retry, onPress: onRetry},
    {
      label: strings.exportSummary,
      onPress: () => navigation.replace('SummaryPreview', {cycleStartDate: cycle.startDate}),
    },
  ];
  const [mainAction, secondAction] = isOffline ? actions.reverse() : actions;
  return (
    <Screen header={<Header title={strings.title} />}>
      <EmptyState
        icon={isOffline ? 'cloud-off-outline' : 'file-alert-outline'}
        tone={isOffline ? 'warning' : 'error'}
        {...strings.failures[kind]}>
        <Button {...mainAction} />
        <Button {...secondAction} variant="tonal" />
      </EmptyState>
    </Screen>
  );
}
