import {useNavigation} from '@react-navigation/native';
import {LIMITS} from 'cpd-rules';
import {Children, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Banner, DividedList, IconTile, ListRow, SectionHeader, Sheet, Text} from '../components';
import {evidenceStrings} from '../strings/evidence';
import {spacing} from '../theme';
import {AddEvidenceTile, EvidenceTile, PickedFileTile} from './EvidenceTiles';
import {FailedUploadBanner} from './FailedUploadBanner';
import {useEvidencePicker} from './useEvidencePicker';

const SOURCE_ICONS = {camera: 'camera-outline', photos: 'image-multiple-outline', files: 'folder-outline'};
/** The width, with its share of the margins, that fits a tile's badge at the default text size. */
const MIN_COLUMN_WIDTH = 128;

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

function TileGrid({children}) {
  const {width, fontScale} = useWindowDimensions();
  const columnCount = Math.max(1, Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)));
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        tile => tile && <View style={[styles.cell, {width: `${100 / columnCount}%`}]}>{tile}</View>,
      )}
    </View>
  );
}

/**
 * The evidence of `activity` (undefined before it is first saved), followed by a form's unsaved `pickedFiles`.
 * `onPick(files)` receives newly picked files that are within the limits.
 */
export function EvidenceSection({activity, pickedFiles = [], onPick, onRemovePickedFile}) {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const evidence = activity?.evidence ?? [];
  const fileCount = evidence.length + pickedFiles.length;
  const isFull = fileCount >= LIMITS.evidenceFilesPerActivity;
  const {pickFrom, isPicking, problem, dismissProblem} = useEvidencePicker({fileCount, onPick});
  const addTileProps = {isBusy: isPicking, onPress: () => setIsSheetOpen(true)};

  return (
    <View style={styles.section}>
      <SectionHeader title={evidenceStrings.title} detail={evidenceStrings.count(fileCount)} />
      {problem && <Banner {...problem} onDismiss={dismissProblem} />}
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
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs},
  cell: {padding: spacing.xs},
});
