import {useNavigation} from '@react-navigation/native';
import {LIMITS} from 'cpd-rules';
import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Banner, DividedList, IconTile, ListRow, SectionHeader, Sheet, Text, useFieldScroller} from '../components';
import {evidenceStrings} from '../strings/evidence';
import {spacing} from '../theme';
import {AddEvidenceTile, EvidenceTile, PickedFileTile} from './EvidenceTiles';
import {FailedUploadBanner} from './FailedUploadBanner';
import {TileGrid} from './TileGrid';

const SOURCE_ICONS = {camera: 'camera-outline', photos: 'image-multiple-outline', files: 'folder-outline'};

function SourceSheet({isVisible, onSelect, onDismiss}) {
  return (
    <Sheet isVisible={isVisible} title={evidenceStrings.add} message={evidenceStrings.limits} onDismiss={onDismiss}>
      <View>
        <DividedList>
          {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
            <ListRow
              key={source}
              leading={<IconTile icon={icon} />}
              title={evidenceStrings.sources[source]}
              onPress={() => {
                onDismiss();
                onSelect(source);
              }}
            />
          ))}
        </DividedList>
      </View>
    </Sheet>
  );
}

/** Scrolls into view, since the add tile can be several rows below it. */
function PickerProblemBanner(props) {
  const viewRef = useRef(null);
  const scroller = useFieldScroller();
  return (
    <View ref={viewRef} collapsable={false} onLayout={() => scroller.scrollToField(viewRef.current)}>
      <Banner {...props} />
    </View>
  );
}

/**
 * The evidence of `activity` (undefined before it is first saved), followed by a form's unsaved `pickedFiles`.
 * `picker` is the result of `useEvidencePicker`.
 */
export function EvidenceSection({activity, pickedFiles = [], picker, onRemovePickedFile}) {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const evidence = activity?.evidence ?? [];
  const {fileCount, pickFrom, isPicking, problem, dismissProblem} = picker;
  const isFull = fileCount >= LIMITS.evidenceFilesPerActivity;
  const addTileProps = {isBusy: isPicking, onPress: () => setIsSheetOpen(true)};

  return (
    <View style={styles.section}>
      <SectionHeader title={evidenceStrings.title} detail={evidenceStrings.count(fileCount)} />
      {problem && <PickerProblemBanner {...problem} onDismiss={dismissProblem} />}
      {evidence
        .filter(item => item.uploadState === 'failed')
        .map(item => (
          <FailedUploadBanner key={item.id} evidence={item} />
        ))}
      {fileCount === 0 ? (
        <AddEvidenceTile hint={evidenceStrings.addHint} {...addTileProps} />
      ) : (
        <TileGrid>
          {evidence.map(item => (
            <EvidenceTile
              key={item.id}
              evidence={item}
              onPress={() => navigation.navigate('EvidenceViewer', {activityId: activity.id, evidenceId: item.id})}
            />
          ))}
          {pickedFiles.map(file => (
            <PickedFileTile key={file.path} file={file} onRemove={() => onRemovePickedFile(file)} />
          ))}
          {!isFull && <AddEvidenceTile {...addTileProps} />}
        </TileGrid>
      )}
      {isFull && (
        <Text variant="caption" color="textSecondary">
          {evidenceStrings.limitReached}
        </Text>
      )}
      <SourceSheet isVisible={isSheetOpen} onSelect={pickFrom} onDismiss={() => setIsSheetOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.md},
});
