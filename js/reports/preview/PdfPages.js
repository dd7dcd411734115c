import {useState} from 'react';
import {View} from 'react-native';
import {Button, EmptyState, Text} from '../../components';
import {useServices} from '../../services/ServicesContext';
import {commonStrings} from '../../strings/common';
import {reportStrings} from '../../strings/reports';
import {createStylesHook, radii, spacing} from '../../theme';

const strings = reportStrings.preview;

/** Shows the PDF at `path` with a page indicator. Give it a `key` when `path` can change. */
export function PdfPages({path}) {
  const styles = useStyles();
  const {PdfView} = useServices().pdfViewer;
  const [pageCount, setPageCount] = useState(null);
  const [pageNumber, setPageNumber] = useState(1);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <EmptyState
        icon="file-alert-outline"
        tone="error"
        title={strings.displayFailedTitle}
        message={strings.displayFailedMessage}>
        <Button label={commonStrings.retry} variant="tonal" onPress={() => setHasFailed(false)} />
      </EmptyState>
    );
  }
  return (
    <View style={styles.pages}>
      <PdfView
        path={path}
        onLoad={document => setPageCount(document.pageCount)}
        onPageChange={setPageNumber}
        onError={() => setHasFailed(true)}
        style={styles.viewer}
      />
      {pageCount !== null && (
        <View style={styles.indicator}>
          <Text variant="chip" color="heroText">
            {strings.pageNumber(pageNumber, pageCount)}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  pages: {flex: 1, backgroundColor: colors.divider},
  viewer: {flex: 1, marginTop: spacing.md, marginHorizontal: spacing.md, backgroundColor: colors.divider},
  indicator: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.hero,
    pointerEvents: 'none',
  },
}));
