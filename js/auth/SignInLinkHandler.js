import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useSnackbar} from '../components';
import {useServices} from '../services/ServicesContext';
import {authStrings} from '../strings/auth';
import {useSession, useUser} from '../sync';
import {LinkSheet} from './LinkSheet';
import {parseLinkToken} from './signInLink';

/** Opens the password form, which exists only once onboarding has stored a profile. */
function PasswordPrompt({onShown}) {
  const navigation = useNavigation();
  const hasProfile = Boolean(useUser().registrationNo);
  useEffect(() => {
    if (hasProfile) {
      navigation.navigate('ChangePassword', {isRecovery: true});
      onShown();
    }
  }, [hasProfile, navigation, onShown]);
  return null;
}

/** Handles every emailed link that starts the app or arrives while it runs. It renders after the navigators. */
export function SignInLinkHandler() {
  const {links} = useServices();
  const {status} = useSession();
  const showSnackbar = useSnackbar();
  const [token, setToken] = useState(null);
  const [isPasswordPromptDue, setIsPasswordPromptDue] = useState(false);

  useEffect(() => {
    const handleUrl = url => setToken(currentToken => parseLinkToken(url) ?? currentToken);
    links.getInitialUrl().then(handleUrl);
    return links.subscribe(handleUrl);
  }, [links]);

  if (isPasswordPromptDue && status !== 'signed_in') {
    setIsPasswordPromptDue(false);
  }

  function handleOpened({purpose, email, needsNewPassword}) {
    setToken(null);
    setIsPasswordPromptDue(needsNewPassword);
    if (!needsNewPassword) {
      showSnackbar(authStrings.link.successMessages[purpose](email));
    }
  }

  return (
    <>
      {token && status !== 'store_error' && (
        <LinkSheet key={token} token={token} onOpened={handleOpened} onClose={() => setToken(null)} />
      )}
      {isPasswordPromptDue && status === 'signed_in' && (
        <PasswordPrompt onShown={() => setIsPasswordPromptDue(false)} />
      )}
    </>
  );
}
