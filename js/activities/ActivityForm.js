import {joiResolver} from '@hookform/resolvers/joi';
import {useNavigation} from '@react-navigation/native';
import {LIMITS} from 'cpd-rules';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {Button, ButtonRow, FormScreen, Header, IconButton, useDiscardGuard, useSnackbar} from '../components';
import {EvidenceSection} from '../evidence/EvidenceSection';
import {useEvidencePicker} from '../evidence/useEvidencePicker';
import {usePickedFiles} from '../evidence/usePickedFiles';
import {useToday} from '../services/useToday';
import {activityStrings} from '../strings/activities';
import {activityFormStrings} from '../strings/activityForm';
import {commonStrings} from '../strings/common';
import {syncProblemStrings} from '../strings/syncProblems';
import {useActivities} from '../sync';
import {ActivityFields} from './ActivityFields';
import {ConflictNotice, EditNotices, SavedNotice} from './ActivityFormNotices';
import {activitySchema, toFormValues} from './activitySchema';
import {useActivityDeletion} from './useActivityDeletion';
import {useActivitySubmit} from './useActivitySubmit';
import {useEarlierCycleLookup} from './useEarlierCycleLookup';

/**
 * Edits `activity`, or adds one that starts from `initialValues`.
 * @param {boolean} props.isDeleted Another phone deleted `activity`, so saving creates a new one.
 * @param {object} props.previousActivity The activity that `onAddAnother` last received.
 */
export function ActivityForm({activity, isDeleted = false, initialValues, previousActivity, onAddAnother}) {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const findEarlierCycle = useEarlierCycleLookup();
  const today = useToday();
  const [defaultDate] = useState(today);
  const isAtLimit = useActivities().length >= LIMITS.activitiesPerUser;
  const source = activity ?? initialValues;
  const verifiedActivity = activity?.verified ? activity : null;
  // An activity logged in a time zone that is a day ahead must stay editable.
  const latestDate = activity?.endDate > today ? activity.endDate : today;

  const form = useForm({
    // When a sync changes the activity, the fields that the user has not edited follow it.
    values: toFormValues(source, defaultDate),
    resetOptions: {keepDirtyValues: true, keepErrors: true},
    resolver: joiResolver(activitySchema),
    context: {latestDate},
    mode: 'onTouched',
  });
  const pickedFiles = usePickedFiles();
  const picker = useEvidencePicker({activity, pickedFiles: pickedFiles.files, onPick: pickedFiles.addFiles});
  const allowClose = useDiscardGuard(
    Object.keys(form.formState.dirtyFields).length > 0 || pickedFiles.files.length > 0,
  );
  const {requestDeletion, isDeleting} = useActivityDeletion(allowClose);
  const fixedFields = {id: activity?.id, courseId: source.courseId};
  const {submit, isSaving, error} = useActivitySubmit({form, fixedFields, verifiedActivity, pickedFiles});

  function showSavedMessage({id, endDate}) {
    const {saved, savedToEarlierCycle, view} = activityFormStrings;
    const cycle = findEarlierCycle(endDate);
    if (cycle) {
      const onPress = () => navigation.popTo('Tabs', {screen: 'Activities', params: {cycleStartDate: cycle.startDate}});
      showSnackbar(savedToEarlierCycle(cycle), {label: view, onPress});
    } else if (activity) {
      showSnackbar(saved);
    } else {
      // The list behind the form may have a search or filter that hides the new activity.
      showSnackbar(saved, {label: view, onPress: () => navigation.navigate('ActivityDetail', {activityId: id})});
    }
  }

  function closeForm(savedActivity) {
    allowClose();
    if (activity && savedActivity.id !== activity.id) {
      navigation.popTo('ActivityDetail', {activityId: savedActivity.id});
      showSnackbar(syncProblemStrings.orphaned.savedAsNew);
    } else {
      navigation.goBack();
      showSavedMessage(savedActivity);
    }
  }

  // A file from cloud storage can take a while to copy, and a save before then would leave it out.
  const isBusy = isSaving || picker.isPicking;
  const isSavedAsNew = isDeleted && !isDeleting;
  const limitError = !activity && isAtLimit && !isSaving ? syncProblemStrings.activityLimit : null;
  return (
    <FormScreen
      header={
        <Header isModal title={activity ? activityFormStrings.editTitle : activityFormStrings.addTitle}>
          {activity && !isDeleted && (
            <IconButton
              icon="trash-can-outline"
              label={activityStrings.deletion.action}
              onPress={() => requestDeletion(activity)}
            />
          )}
        </Header>
      }
      error={error ?? limitError}
      footer={
        <>
          {activity && <ConflictNotice activity={activity} isDeleted={isDeleted} isHidden={isSaving || isDeleting} />}
          <ButtonRow isLastDominant>
            <Button label={commonStrings.cancel} variant="tonal" onPress={navigation.goBack} />
            <Button
              label={isSavedAsNew ? syncProblemStrings.orphaned.saveAsNew : commonStrings.save}
              isBusy={isBusy}
              onPress={() => submit(closeForm)}
            />
          </ButtonRow>
        </>
      }>
      {previousActivity && <SavedNotice activity={previousActivity} />}
      {activity && <EditNotices activity={activity} />}
      <ActivityFields form={form} latestDate={latestDate} verifiedActivity={verifiedActivity} />
      <EvidenceSection
        activity={activity}
        pickedFiles={pickedFiles.files}
        picker={picker}
        onRemovePickedFile={pickedFiles.removeFile}
      />
      {!activity && (
        <Button
          label={activityFormStrings.saveAndAddAnother}
          icon="playlist-plus"
          variant="tonal"
          disabled={isBusy}
          onPress={() => submit(onAddAnother)}
        />
      )}
    </FormScreen>
  );
}
