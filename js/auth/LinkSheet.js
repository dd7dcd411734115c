import {useNavigation} from '@react-navigation/native';
import {ActivityIndicator} from 'react-native';
import {Banner, Button, EmptyState, Sheet} from '../components';
import {useUnsyncedWork} from '../settings/useUnsyncedWork';
import {authStrings} from '../strings/auth';
import {commonStrings} from '../strings/common';
import {useSession, useUser} from '../sync';
import {useTheme} from '../theme';
import {useLinkOpening} from './useLinkOpening';

const strings = authStrings.link;

function Opening() {
  const {colors} = useTheme();
  return (
    <EmptyState isCompact icon="email-open-outline" {...strings.opening}>
      <ActivityIndicator aria-label={commonStrings.loading} size="large" color={colors.primary} />
    </EmptyState>
  );
}

function Refusal({tone = 'warning', action, onClose, ...props}) {
  return (
    <EmptyState isCompact tone={tone} {...props}>
      {action && <Button {...action} />}
      <Button label={commonStrings.close} variant={action ? 'text' : 'tonal'} onPress={onClose} />
    </EmptyState>
  );
}

function AccountSwitch({linkEmail, onConfirm, onClose}) {
  const {email} = useUser();
  const unsyncedWork = useUnsyncedWork();
  const {title, message, unsynced, confirm, cancel} = strings.otherUser;
  return (
    <EmptyState
      isCompact
      icon="account-switch-outline"
      tone="warning"
      title={title}
      message={message(linkEmail, email)}>
      {unsyncedWork && <Banner tone="warning" icon="cloud-off-outline" message={unsynced(unsyncedWork, email)} />}
      <Button label={confirm} onPress={onConfirm} />
      <Button label={cancel} variant="text" onPress={onClose} />
    </EmptyState>
  );
}

/** Shows the progress of opening an emailed link, and whatever stops it. */
export function LinkSheet({token, onOpened, onClose}) {
  const navigation = useNavigation();
  const isSignedIn = useSession().status === 'signed_in';
  const {linkEmail, blockedReason, errorMessage, retry, confirmSwitch} = useLinkOpening(token, onOpened);

  function requestNewLink() {
    onClose();
    // Merging keeps the email and `isRecovery` of a request that is still in the stack.
    navigation.navigate('RequestLink', undefined, {pop: true, merge: true});
  }

  const unusableLink = isSignedIn
    ? {message: strings.stillSignedIn}
    : {message: strings.requestAnother, action: {label: strings.newLink, onPress: requestNewLink}};
  const refusalsByReason = {
    link_expired: {icon: 'clock-alert-outline', title: strings.expiredTitle, ...unusableLink},
    link_used: {icon: 'link-variant-off', title: strings.usedTitle, ...unusableLink},
    sign_in_required: {icon: 'account-lock-outline', ...strings.signInRequired},
    email_taken: {icon: 'email-remove-outline', ...strings.emailTaken},
  };
  const failure = errorMessage && {
    icon: 'cloud-off-outline',
    tone: 'error',
    title: strings.failedTitle,
    message: errorMessage,
    action: {label: commonStrings.retry, onPress: retry},
  };
  const refusal = refusalsByReason[blockedReason] ?? failure;
  const isSwitchOffered = blockedReason === 'other_user';
  const isOpening = !refusal && !isSwitchOffered;

  return (
    <Sheet isVisible label={strings.sheetLabel} onDismiss={isOpening ? undefined : onClose}>
      {isOpening && <Opening />}
      {isSwitchOffered && <AccountSwitch linkEmail={linkEmail} onConfirm={confirmSwitch} onClose={onClose} />}
      {refusal && <Refusal {...refusal} onClose={onClose} />}
    </Sheet>
  );
}
