import {useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {Button, Header, IconButton, Screen, Text} from '../components';
import {evidenceStrings} from '../strings/evidence';
import {useActivity} from '../sync';
import {EvidenceContent, ViewerMessage} from './EvidenceContent';
import {useEvidenceRemoval} from './useEvidenceRemoval';
import {useEvidenceSharing} from './useEvidenceSharing';

const {viewer: viewerStrings} = evidenceStrings;

/** Steps through `fileCount` files, and wraps around at both ends. */
function FilePager({index, fileCount, onChange}) {
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-left"
        label={viewerStrings.previous}
        onPress={() => onChange((index + fileCount - 1) % fileCount)}
      />
      <Text variant="label" color="textSecondary" aria-live="polite">
        {viewerStrings.file(index + 1, fileCount)}
      </Text>
      <IconButton icon="chevron-right" label={viewerStrings.next} onPress={() => onChange((index + 1) % fileCount)} />
    </View>
  );
}

export function EvidenceViewerScreen({route: {params}, navigation}) {
  const allEvidence = useActivity(params.activityId)?.evidence ?? [];
  const index = allEvidence.findIndex(({id}) => id === params.evidenceId);
  const evidence = allEvidence[index];
  const {shareEvidence, isSharing} = useEvidenceSharing();
  const requestRemoval = useEvidenceRemoval();
  const [isClosing, setIsClosing] = useState(false);

  function closeViewer() {
    setIsClosing(true);
    navigation.goBack();
  }

  if (!evidence) {
    const {missingTitle, missingMessage} = viewerStrings;
    return (
      <Screen header={<Header />} isScrollable={false}>
        {!isClosing && <ViewerMessage icon="file-remove-outline" title={missingTitle} message={missingMessage} />}
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      header={
        <Header title={evidence.fileName}>
          <IconButton
            icon="trash-can-outline"
            label={evidenceStrings.removal.label(evidence.fileName)}
            onPress={() => requestRemoval(evidence, closeViewer)}
          />
        </Header>
      }
      footer={
        <>
          {allEvidence.length > 1 && (
            <FilePager
              index={index}
              fileCount={allEvidence.length}
              onChange={nextIndex => navigation.setParams({evidenceId: allEvidence[nextIndex].id})}
            />
          )}
          <Button
            label={viewerStrings.share}
            icon={Platform.OS === 'ios' ? 'export-variant' : 'share-variant-outline'}
            isBusy={isSharing}
            onPress={() => shareEvidence(evidence)}
          />
        </>
      }>
      <EvidenceContent key={evidence.id} evidence={evidence} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pager: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginTop: -8, marginBottom: -4},
});
