import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {Icon} from '../components';
import {useServices} from '../services/ServicesContext';
import {createStylesHook, radii} from '../theme';
import {PDF_MIME_TYPE} from './fileTypes';
import {useDisplayFile} from './useDisplayFile';

/** The picture or the first page of `file`. An icon stands in while it loads, and when it cannot be shown. */
export function EvidenceThumbnail({file}) {
  const styles = useStyles();
  const {PdfView} = useServices().pdfViewer;
  const {data, isError} = useDisplayFile(file);
  const [unreadablePath, setUnreadablePath] = useState(null);
  const isPdf = file.mimeType === PDF_MIME_TYPE;
  const isDisplayable = Boolean(data) && data.path !== unreadablePath;
  const handleError = () => setUnreadablePath(data.path);
  const typeIcon = isPdf ? 'file-document-outline' : 'image-outline';

  return (
    <View aria-hidden style={styles.frame}>
      {!isDisplayable && <Icon name={isError ? 'cloud-off-outline' : typeIcon} size={32} color="primary" />}
      {isDisplayable && isPdf && <PdfView isThumbnail path={data.path} onError={handleError} style={styles.page} />}
      {isDisplayable && !isPdf && (
        <Image
          testID="image-thumbnail"
          source={{uri: data.uri}}
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  frame: {
    height: 92,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.primaryContainer,
    overflow: 'hidden',
  },
  page: {position: 'absolute', top: 10, left: 10, right: 10, bottom: 0, overflow: 'hidden'},
}));
