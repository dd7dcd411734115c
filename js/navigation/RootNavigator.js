import {NavigationContainer} from '@react-navigation/native';
import {useEffect, useMemo} from 'react';
import {signedOutScreens} from '../auth/screens';
import {SignInLinkHandler} from '../auth/SignInLinkHandler';
import {ModalHost, useHideSnackbar} from '../components';
import {StoreErrorScreen, useSession} from '../sync';
import {useTheme} from '../theme';
import {createNavigationTheme} from '../theme/libraryThemes';
import {LaunchView} from './LaunchView';
import {ScreenStack} from './ScreenStack';
import {SignedInNavigator} from './SignedInNavigator';

const STORE_ERROR_SCREENS = [{name: 'StoreError', component: StoreErrorScreen}];

export function RootNavigator() {
  const {status} = useSession();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const hideSnackbar = useHideSnackbar();

  useEffect(() => {
    if (status === 'signed_out') {
      hideSnackbar();
    }
  }, [status, hideSnackbar]);

  if (status === 'loading') {
    return <LaunchView />;
  }
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{enabled: false}}>
      <ModalHost>
        {status === 'signed_in' && <SignedInNavigator />}
        {status === 'signed_out' && <ScreenStack screens={signedOutScreens} />}
        {status === 'store_error' && <ScreenStack screens={STORE_ERROR_SCREENS} />}
        <SignInLinkHandler />
      </ModalHost>
    </NavigationContainer>
  );
}
