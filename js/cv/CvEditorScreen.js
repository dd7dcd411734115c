import {StyleSheet} from 'react-native';
import {Banner, Button, Card, Header, IconTile, ListCard, ListRow, Screen, TextField} from '../components';
import {FirstPullGate} from '../reports/FirstPullGate';
import {commonStrings} from '../strings/common';
import {cvStrings as strings} from '../strings/cv';
import {getDivisionLabel} from '../strings/labels';
import {useUser} from '../sync';
import {ActivitySection} from './ActivitySection';
import {QualificationSection} from './QualificationSection';
import {useSummaryAutosave} from './useSummaryAutosave';

function CvEditor({navigation}) {
  const {fullName, division, registrationNo} = useUser();
  const {control, saveSummary, focusSummary, hasSaveFailed} = useSummaryAutosave();

  async function openPreview() {
    if (await saveSummary()) {
      navigation.navigate('CvPreview');
    } else {
      focusSummary();
    }
  }

  return (
    <Screen
      header={<Header title={strings.title} />}
      footer={
        <>
          {hasSaveFailed && <Banner tone="error" message={commonStrings.storageFailed} />}
          <Button label={strings.preview} icon="file-eye-outline" onPress={openPreview} />
        </>
      }>
      <ListCard>
        <ListRow
          leading={<IconTile icon="card-account-details-outline" tone="verified" />}
          title={fullName}
          subtitle={`${getDivisionLabel(division)} · ${registrationNo}`}
          accessibilityHint={strings.editProfile}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </ListCard>
      <Card>
        <TextField
          control={control}
          name="summary"
          {...strings.summary}
          isOptional
          multiline
          inputStyle={styles.summaryInput}
        />
      </Card>
      <QualificationSection />
      <ActivitySection />
    </Screen>
  );
}

/** Before the first pull the stored CV is unknown, and an edit would overwrite it. */
export function CvEditorScreen({navigation}) {
  return (
    <FirstPullGate title={strings.title}>
      <CvEditor navigation={navigation} />
    </FirstPullGate>
  );
}

const styles = StyleSheet.create({
  summaryInput: {minHeight: 128},
});
