import {joiResolver} from '@hookform/resolvers/joi';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {Button, FormScreen, Header, TextField, useConfirm, useDiscardGuard} from '../components';
import {commonStrings} from '../strings/common';
import {cvStrings} from '../strings/cv';
import {useCvProfile, useLogbook} from '../sync';
import {createQualificationSchema} from './cvSchemas';

const strings = cvStrings.qualifications;

/** Edits `route.params.qualification`, or adds one. It is found by its text, since another phone can reorder the list. */
export function QualificationScreen({navigation, route}) {
  const original = route.params?.qualification;
  const {qualifications} = useCvProfile();
  const {updateCvProfile} = useLogbook();
  const confirmAction = useConfirm();
  const [saveError, setSaveError] = useState(null);
  const otherQualifications = qualifications.filter(item => item !== original);
  const {control, handleSubmit, formState} = useForm({
    defaultValues: {qualification: original ?? ''},
    resolver: joiResolver(createQualificationSchema(otherQualifications)),
  });
  const allowClose = useDiscardGuard(formState.isDirty);

  async function saveAndClose(newQualifications) {
    try {
      await updateCvProfile({qualifications: newQualifications});
    } catch {
      setSaveError(commonStrings.storageFailed);
      return;
    }
    allowClose();
    navigation.popTo('CvEditor');
  }

  const saveQualification = handleSubmit(({qualification}) =>
    saveAndClose(
      qualifications.includes(original)
        ? qualifications.map(item => (item === original ? qualification : item))
        : [...qualifications, qualification],
    ),
  );

  async function removeQualification() {
    if (await confirmAction({...strings.removeDialog(original), isDestructive: true})) {
      await saveAndClose(otherQualifications);
    }
  }

  return (
    <FormScreen
      header={<Header isModal title={original ? strings.edit : strings.add} />}
      error={saveError}
      footer={<Button label={commonStrings.save} isBusy={formState.isSubmitting} onPress={saveQualification} />}>
      <TextField
        control={control}
        name="qualification"
        label={strings.label}
        hint={strings.hint}
        autoFocus={!original}
        multiline
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={() => saveQualification()}
      />
      {original ? (
        <Button label={strings.remove} icon="delete-outline" variant="destructiveText" onPress={removeQualification} />
      ) : null}
    </FormScreen>
  );
}
