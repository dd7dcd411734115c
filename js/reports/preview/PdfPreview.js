import {useState} from 'react';
import {Platform, ScrollView, View} from 'react-native';
import {Button, Chip, ChipScroller, Header, Screen, Text} from '../../components';
import {reportStrings} from '../../strings/reports';
import {createStylesHook, spacing} from '../../theme';
import {PdfPages} from './PdfPages';
import {useShareFiles} from './useShareFiles';

const strings = reportStrings.preview;

function PartSelector({paths, selectedIndex, onSelect}) {
  const styles = useStyles();
  return (
    <View style={styles.parts}>
      <Text variant="caption" color="textSecondary">
        {strings.parts(paths.length)}
      </Text>
      <View role="radiogroup">
        <ChipScroller>
          {paths.map((path, index) => (
            <Chip
              key={path}
              role="radio"
              label={strings.part(index + 1)}
              isSelected={index === selectedIndex}
              onPress={() => onSelect(index)}
            />
          ))}
        </ChipScroller>
      </View>
    </View>
  );
}

/** The screen that previews the PDFs at `paths` and shares them together. `notices` are banners shown above them. */
export function PdfPreview({title, paths, notices = [], onShared}) {
  const styles = useStyles();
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
        onPress={() => shareFiles({paths, mimeType: 'application/pdf', title}, onShared)}
      />
    </>
  );

  return (
    <Screen header={<Header title={title} />} footer={footer} isScrollable={false}>
      {notices.length > 0 && (
        <ScrollView persistentScrollbar style={styles.noticeArea} contentContainerStyle={styles.notices}>
          {notices}
        </ScrollView>
      )}
      {paths.length > 1 && <PartSelector paths={paths} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />}
      <PdfPages key={selectedPath} path={selectedPath} />
    </Screen>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  // The border marks the edge that further notices scroll under.
  noticeArea: {flexGrow: 0, flexShrink: 0, maxHeight: '45%', borderBottomWidth: 1, borderColor: colors.divider},
  notices: {gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
  parts: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
}));
