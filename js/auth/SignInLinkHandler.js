import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useSnackbar} from '../components';
import {hasProfile} from '../onboarding/profileForm';
import {useServices} from '../services/ServicesContext';
import {authStrings} from '../strings/auth';
import {useSession, useUser} from '../sync';
import {LinkSheet} from './LinkSheet';
import {parseLinkToken} from './signInLink';

/** Opens the password form once the signed-in navigator, or the onboarding one, has mounted. */
function PasswordPrompt({params, onShown}) {
  const navigation = useNavigation();
  const screenName = hasProfile(useUser()) ? 'ChangePassword' : 'OnboardingChangePassword';
  useEffect(() => {
    navigation.navigate(screenName, params);
    onShown();
  }, [navigation, screenName, params, onShown]);
  return null;
}

/** Handles every emailed link that starts the app or arrives while it runs. It renders after the navigators. */
export function SignInLinkHandler() {
  const {links, crashReporter} = useServices();
  const {status} = useSession();
  const showSnackbar = useSnackbar();
  const [token, setToken] = useState(null);
  const [passwordParams, setPasswordParams] = useState(null);

  useEffect(() => {
    const handleUrl = url => setToken(currentToken => parseLinkToken(url) ?? currentToken);
    links.getInitialUrl().then(handleUrl, error => crashReporter.recordError(error));
    return links.subscribe(handleUrl);
  }, [links, crashReporter]);

  function handleOpened({purpose, email, isPasswordRemoved}) {
    setToken(null);
    if (purpose === 'reset_password') {
      setPasswordParams({isRecovery: true});
    } else if (isPasswordRemoved) {
      setPasswordParams({isRecovery: true, isPasswordRemoved});
    } else {
      showSnackbar(authStrings.link.successMessages[purpose](email));
    }
  }

  return (
    <>
      {token && status !== 'store_error' && (
        <LinkSheet key={token} token={token} onOpened={handleOpened} onClose={() => setToken(null)} />
      )}
      {passwordParams && status === 'signed_in' && (
        <PasswordPrompt params={passwordParams} onShown={() => setPasswordParams(null)} />
      )}
    </>
  );
}
