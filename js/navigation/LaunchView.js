import {StatusBar, View} from 'react-native';
import {Logo} from '../components';
import {commonStrings} from '../strings/common';
import {createStylesHook} from '../theme';

/** Repeats the native launch screen while the local store opens. */
export function LaunchView() {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={commonStrings.loading} style={styles.view}>
      <StatusBar barStyle="light-content" />
      <Logo size={96} />
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  view: {flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.hero},
}));
