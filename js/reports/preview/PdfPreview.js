import {useState} from 'react';
import {Platform, ScrollView, StyleSheet} from 'react-native';
import {Button, Chip, Header, Screen, Text} from '../../components';
import {reportStrings} from '../../strings/reports';
import {spacing} from '../../theme';
import {PdfPages} from './PdfPages';
import {useShareFiles} from './useShareFiles';

const strings = reportStrings.preview;

function PartSelector({paths, selectedIndex, onSelect}) {
  return (
    <ScrollView horizontal role="radiogroup" style={styles.unstretched} contentContainerStyle={styles.parts}>
      {paths.map((path, index) => (
        <Chip
          key={path}
          role="radio"
          label={strings.part(index + 1)}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(index)}
        />
      ))}
    </ScrollView>
  );
}

/** The screen that previews the PDFs at `paths` and shares them together. `notices` are banners shown above them. */
export function PdfPreview({title, paths, notices = []}) {
  const [selectedIndex, setSelectedIndex] = useState(0);
  const {shareFiles, isSharing} = useShareFiles();
  const selectedPath = paths[selectedIndex];

  const footer = (
    <>
      <Text variant="caption" color="textSecondary" isCentered numberOfLines={1} ellipsizeMode="middle">
        {selectedPath.split('/').pop()}
      </Text>
      <Button
        label={strings.share(paths.length)}
        icon={Platform.OS === 'ios' ? 'export-variant' : 'share-variant-outline'}
        isBusy={isSharing}
        onPress={() => shareFiles({paths, mimeType: 'application/pdf', title})}
      />
    </>
  );

  return (
    <Screen header={<Header title={title} />} footer={footer} isScrollable={false}>
      {notices.length > 0 && (
        <ScrollView style={[styles.unstretched, styles.noticeArea]} contentContainerStyle={styles.notices}>
          {notices}
        </ScrollView>
      )}
      {paths.length > 1 && <PartSelector paths={paths} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />}
      <PdfPages key={selectedPath} path={selectedPath} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  unstretched: {flexGrow: 0, flexShrink: 0},
  noticeArea: {maxHeight: '45%'},
  notices: {gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
  parts: {gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs},
});
