import {useNavigation} from '@react-navigation/native';
import {Banner} from '../components';
import {authStrings} from '../strings/auth';
import {useConfirmationBanner} from './useConfirmationBanner';

/** Shows an email that awaits confirmation, so that the user notices a typing mistake and can correct it. */
export function ConfirmEmailCard() {
  const navigation = useNavigation();
  const banner = useConfirmationBanner();
  const correction = {label: authStrings.confirmEmail.correct, onPress: () => navigation.navigate('ChangeEmail')};
  return banner && <Banner {...banner} actions={[...banner.actions, correction]} />;
}
