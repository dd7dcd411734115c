import {SHORTFALL_LEAD_DAY_OPTIONS} from 'cpd-rules';
import {StyleSheet, View} from 'react-native';
import {
  Banner,
  Chip,
  ListCard,
  SectionHeader,
  SkeletonList,
  SwitchRow,
  useOpenSettings,
  useSaveErrorHandler,
} from '../components';
import {commonStrings} from '../strings/common';
import {reminderStrings} from '../strings/reminders';
import {useHasPulled, useIsFirstPullRunning, useLogbook, useReminders} from '../sync';
import {spacing} from '../theme';
import {COURSE_LEAD_HOURS, RENEWAL_LEAD_DAYS} from './reminderPlan';
import {useNotificationPermission} from './useNotificationPermission';

const strings = reminderStrings.settings;

function NotificationsOffBanner({canAsk, requestPermission}) {
  const openSettings = useOpenSettings();
  const {offTitle, offMessage, allow} = reminderStrings.permission;
  const action = canAsk
    ? {label: allow, onPress: requestPermission}
    : {label: commonStrings.openSettings, onPress: openSettings};
  return <Banner tone="warning" icon="bell-off-outline" title={offTitle} message={offMessage} actions={[action]} />;
}

function LeadDayChips({leadDays, onChange}) {
  function toggleLeadDay(dayCount) {
    const shortfallLeadDays = SHORTFALL_LEAD_DAY_OPTIONS.filter(option =>
      option === dayCount ? !leadDays.includes(option) : leadDays.includes(option),
    );
    // Without a lead time the reminder could never fire, so clearing the last one switches it off instead.
    onChange(shortfallLeadDays.length > 0 ? {shortfallLeadDays} : {shortfallEnabled: false});
  }

  return (
    <View style={styles.chips}>
      {SHORTFALL_LEAD_DAY_OPTIONS.map(dayCount => (
        <Chip
          key={dayCount}
          role="checkbox"
          label={String(dayCount)}
          aria-label={strings.leadDays(dayCount)}
          isSelected={leadDays.includes(dayCount)}
          onPress={() => toggleLeadDay(dayCount)}
        />
      ))}
    </View>
  );
}

function ReminderSwitches({onEnable}) {
  const {settings} = useReminders();
  const {updateReminders} = useLogbook();
  const handleSaveError = useSaveErrorHandler();

  const changeSettings = changes => updateReminders({settings: {...settings, ...changes}}).catch(handleSaveError);
  const bindSwitch = name => ({
    value: settings[name],
    onValueChange: isEnabled => {
      changeSettings({[name]: isEnabled});
      if (isEnabled) {
        onEnable();
      }
    },
  });

  return (
    <ListCard>
      <View>
        <SwitchRow icon="bell-outline" {...strings.shortfall} {...bindSwitch('shortfallEnabled')} />
        {settings.shortfallEnabled && <LeadDayChips leadDays={settings.shortfallLeadDays} onChange={changeSettings} />}
      </View>
      <SwitchRow icon="flag-checkered" {...strings.cycleEnd} {...bindSwitch('cycleEndEnabled')} />
      <SwitchRow
        icon="card-account-details-outline"
        {...strings.renewal(RENEWAL_LEAD_DAYS)}
        {...bindSwitch('registrationRenewalEnabled')}
      />
      <SwitchRow
        icon="school-outline"
        {...strings.courseStart(COURSE_LEAD_HOURS)}
        {...bindSwitch('courseStartEnabled')}
      />
    </ListCard>
  );
}

/** The switches wait for the first pull: a change to the defaults would overwrite the user's stored settings. */
export function ReminderSettings() {
  const hasPulled = useHasPulled();
  const isFirstPullRunning = useIsFirstPullRunning();
  const {isOff, canAsk, requestPermission} = useNotificationPermission();
  return (
    <>
      <SectionHeader title={strings.title} />
      {isOff && <NotificationsOffBanner canAsk={canAsk} requestPermission={requestPermission} />}
      {hasPulled && <ReminderSwitches onEnable={requestPermission} />}
      {!hasPulled &&
        (isFirstPullRunning ? <SkeletonList /> : <Banner icon="cloud-off-outline" message={strings.notPulled} />)}
    </>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    marginTop: -spacing.sm,
    paddingBottom: spacing.sm,
    // Aligns with the row's title, past its icon.
    paddingLeft: 34,
  },
});
