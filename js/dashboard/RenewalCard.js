import {addDays, getRegistrationYearForDate} from 'cpd-rules';
import {Banner, useSnackbar} from '../components';
import {useToday} from '../services/useToday';
import {commonStrings} from '../strings/common';
import {dashboardStrings} from '../strings/dashboard';
import {useLocalValue, useLogbook, useUser} from '../sync';

const strings = dashboardStrings.renewal;
const POSTPONE_DAYS = 7;

/** After `registrationExpiry`, asks whether the user renewed, and moves the expiry to the next 30 November. */
export function RenewalCard() {
  const today = useToday();
  const {registrationExpiry, profession} = useUser();
  const {updateProfile} = useLogbook();
  const showSnackbar = useSnackbar();
  const [nextPromptDate, setNextPromptDate] = useLocalValue('nextRenewalPromptDate', today);

  if (today <= registrationExpiry || today < nextPromptDate) {
    return null;
  }

  const nextExpiry = getRegistrationYearForDate(today, profession).endDate;
  const confirmRenewal = () =>
    updateProfile({registrationExpiry: nextExpiry}).then(
      () => showSnackbar(strings.saved(nextExpiry)),
      () => showSnackbar(commonStrings.storageFailed),
    );

  return (
    <Banner
      tone="warning"
      icon="card-account-details-outline"
      title={strings.title}
      message={strings.message(registrationExpiry)}
      actions={[
        {label: strings.confirm(nextExpiry), onPress: confirmRenewal},
        {label: strings.postpone, onPress: () => setNextPromptDate(addDays(today, POSTPONE_DAYS))},
      ]}
    />
  );
}
