import {addDays, getRegistrationYearForDate} from 'cpd-rules';
import {Banner, useSaveErrorHandler, useSnackbar} from '../components';
import {useToday} from '../services/useToday';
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
  const handleSaveError = useSaveErrorHandler();
  const [nextPromptDate, setNextPromptDate] = useLocalValue('nextRenewalPromptDate', null);

  if (today <= registrationExpiry || (nextPromptDate && today < nextPromptDate)) {
    return null;
  }

  const nextExpiry = getRegistrationYearForDate(today, profession).endDate;
  const confirmRenewal = () =>
    updateProfile({registrationExpiry: nextExpiry}).then(
      () => showSnackbar(strings.saved(nextExpiry)),
      handleSaveError,
    );

  return (
    <Banner
      tone="warning"
      icon="card-account-details-outline"
      title={strings.title}
      message={strings.message(registrationExpiry)}
      actions={[
        {label: strings.confirm(nextExpiry), onPress: confirmRenewal},
        {
          label: strings.postpone,
          onPress: () => setNextPromptDate(addDays(today, POSTPONE_DAYS)).catch(handleSaveError),
        },
      ]}
    />
  );
}
