import {View} from 'react-native';
import {
  Banner,
  Button,
  DividedList,
  EmptyState,
  FormScreen,
  Header,
  ListRow,
  useAnnouncement,
  useIsShortWindow,
} from '../components';
import {authStrings} from '../strings/auth';
import {useLinkRequest} from './useLinkRequest';

const strings = authStrings.checkEmail;

/** `route.params` is `{email, isRecovery?}`. */
export function CheckEmailScreen({navigation, route}) {
  const {email, isRecovery} = route.params;
  const resend = useLinkRequest();
  const isShort = useIsShortWindow();
  useAnnouncement(resend.isSuccess ? strings.resent : null);

  return (
    <FormScreen
      header={<Header />}
      error={resend.errorMessage}
      footer={
        <>
          {resend.isSuccess && <Banner tone="success" message={strings.resent} />}
          <Button
            label={strings.resend}
            variant="tonal"
            isBusy={resend.isPending}
            onPress={() => resend.mutate({email, isRecovery})}
          />
          <Button label={strings.changeEmail} variant="text" onPress={navigation.goBack} />
        </>
      }>
      <EmptyState isCompact={isShort} icon="email-fast-outline" title={strings.title} message={strings.sentTo(email)}>
        <View>
          <DividedList>
            <ListRow
              icon="cellphone-check"
              title={strings.open}
              subtitle={isRecovery ? strings.recoveryOutcome : strings.signInOutcome}
            />
            <ListRow icon="email-search-outline" title={strings.missing} subtitle={strings.missingAdvice} />
          </DividedList>
        </View>
      </EmptyState>
    </FormScreen>
  );
}
