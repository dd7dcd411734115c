import {calculateRequiredHours, getCycleForDate} from 'cpd-rules';
import {useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {updateUser} from '../api/me';
import {useAccountAction} from '../auth/useAccountAction';
import {Banner, Button, DividedList, IconTile, ListRow, Text} from '../components';
import {useRegisteredSinceDate} from '../reports/useRegisteredSinceDate';
import {useToday} from '../services/useToday';
import {commonStrings} from '../strings/common';
import {CATEGORY_LONG_LABELS} from '../strings/labels';
import {onboardingStrings} from '../strings/onboarding';
import {useApiClient, useLogbook} from '../sync';
import {CycleCard} from './CycleCard';
import {toProfile} from './profileForm';
import {StepScreen} from './StepScreen';

const strings = onboardingStrings.cycle;

export function CycleStep() {
  const today = useToday();
  const client = useApiClient();
  const {applyServerUser} = useLogbook();
  const [, setRegisteredSinceDate] = useRegisteredSinceDate();
  const profile = toProfile(useWatch());
  const cycle = getCycleForDate(today, profile.profession);
  const requirement = calculateRequiredHours(cycle, profile);
  const countsFromDate =
    profile.firstRegistrationDate > cycle.startDate ? profile.firstRegistrationDate : cycle.startDate;

  // A stored profile replaces onboarding with the tabs, so success needs no navigation.
  const save = useAccountAction(async () => {
    const user = await updateUser(client, profile);
    // Step 2 has answered for this cycle, so exporting it after it closes must not ask again.
    await setRegisteredSinceDate(profile.firstRegistrationDate ? null : cycle.startDate);
    await applyServerUser(user);
  });

  return (
    <StepScreen
      stepNumber={3}
      title={strings.title}
      subtitle={strings.subtitle}
      error={save.errorMessage}
      footer={
        <Button
          label={save.error ? commonStrings.retry : strings.start}
          isBusy={save.isPending}
          onPress={save.mutate}
        />
      }>
      <CycleCard cycle={cycle} requirement={requirement} today={today} />
      <View>
        <DividedList>
          {requirement.isProRated && (
            <ListRow
              leading={<IconTile icon="calculator-variant-outline" tone="verified" />}
              title={strings.estimateTitle(requirement)}
              subtitle={strings.estimateWorking(requirement)}
            />
          )}
          <ListRow
            leading={<IconTile icon="tooth-outline" tone="clinical" />}
            title={strings.clinicalMinimum(requirement.clinicalMinimumHours)}
            subtitle={CATEGORY_LONG_LABELS.clinical}
          />
          <ListRow
            leading={<IconTile icon="briefcase-outline" tone="non_clinical" />}
            title={strings.nonClinicalCap(requirement.nonClinicalCapHours)}
            subtitle={strings.nonClinicalDescription}
          />
        </DividedList>
      </View>
      <Banner icon="history" message={strings.invitation(countsFromDate)} />
      {!profile.firstRegistrationDate && (
        <Text variant="caption" color="textSecondary">
          {strings.proRataReminder(cycle.startDate)}
        </Text>
      )}
    </StepScreen>
  );
}
