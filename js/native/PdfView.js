import {StyleSheet, View} from 'react-native';
import Pdf from 'react-native-pdf';

import {getFileUri} from './fileSystem';

const FIT_POLICY_WIDTH = 0;

/** A damaged or password-protected file shows nothing and calls `onError`. */
export function PdfView({path, isThumbnail = false, onLoad, onPageChange, onError, style}) {
  return (
    <View style={style} pointerEvents={isThumbnail ? 'none' : 'auto'}>
      <Pdf
        key={path}
        source={{uri: getFileUri(path)}}
        singlePage={isThumbnail}
        fitPolicy={FIT_POLICY_WIDTH}
        maxScale={5}
        trustAllCerts={false}
        renderActivityIndicator={() => null}
        onLoadComplete={pageCount => onLoad?.({pageCount})}
        onPageChanged={pageNumber => onPageChange?.(pageNumber)}
        onError={error => onError?.(error)}
        style={styles.pdf}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pdf: {flex: 1, backgroundColor: 'transparent'},
});
