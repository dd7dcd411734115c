import {Header, ListCard, ListRow, Screen, SectionHeader, Text} from '../components';
import {ReminderSettings} from '../reminders/ReminderSettings';
import {useServices} from '../services/ServicesContext';
import {settingsStrings as strings} from '../strings/settings';
import {useUser} from '../sync';
import {BackupSection} from './BackupSection';
import {CrashReportsRow} from './CrashReportsRow';
import {ProfileCard} from './ProfileCard';
import {SignOutRow} from './SignOutRow';

function describeEmail({email, emailConfirmed, pendingEmail}) {
  if (pendingEmail) {
    return strings.account.pendingEmail(email, pendingEmail);
  }
  return emailConfirmed ? email : strings.account.unconfirmedEmail(email);
}

export function SettingsScreen({navigation}) {
  const user = useUser();
  const {config, crashReporter} = useServices();
  return (
    <Screen header={<Header title={strings.title} />}>
      <ProfileCard />
      <ReminderSettings />
      <BackupSection />

      <SectionHeader title={strings.privacy.title} />
      <ListCard>
        <ListRow
          icon="shield-lock-outline"
          title={strings.privacy.page}
          onPress={() => navigation.navigate('Privacy')}
        />
        {crashReporter.isAvailable && <CrashReportsRow />}
      </ListCard>

      <SectionHeader title={strings.account.title} />
      <ListCard>
        <ListRow
          icon="email-outline"
          title={strings.email.title}
          subtitle={describeEmail(user)}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        <ListRow
          icon="lock-outline"
          title={user.hasPassword ? strings.password.changeTitle : strings.password.setTitle}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <SignOutRow />
        <ListRow
          icon="trash-can-outline"
          tone="error"
          title={strings.deletion.title}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>

      <Text variant="caption" color="textSecondary" isCentered>
        {strings.version(config.appVersion)}
      </Text>
    </Screen>
  );
}
