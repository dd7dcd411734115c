import moment from 'moment';
import {Platform} from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import {useTheme} from 'react-native-paper';

import {nativeStrings} from '../strings/native';

const DATE_FORMAT = 'YYYY-MM-DD';

/** iOS confirms the initial date as given, even when it is outside the range that the picker shows. */
function getInitialDate({value, minimumDate, maximumDate}) {
  const date = value || moment().format(DATE_FORMAT);
  if (minimumDate && date < minimumDate) {
    return minimumDate;
  }
  return maximumDate && date > maximumDate ? maximumDate : date;
}

/** All dates are YYYY-MM-DD, in the phone's time zone. */
export function DatePicker({isVisible, value, minimumDate, maximumDate, onConfirm, onCancel}) {
  const {colors, dark} = useTheme();
  const iosProps = {
    display: 'inline',
    accentColor: colors.primary,
    buttonTextColorIOS: colors.primary,
    isDarkModeEnabled: dark,
    confirmTextIOS: nativeStrings.confirmDate,
    cancelTextIOS: nativeStrings.cancelDate,
  };

  return (
    <DateTimePickerModal
      {...(Platform.OS === 'ios' && iosProps)}
      mode="date"
      isVisible={isVisible}
      date={moment(getInitialDate({value, minimumDate, maximumDate})).hour(12).toDate()}
      minimumDate={minimumDate ? moment(minimumDate).toDate() : undefined}
      maximumDate={maximumDate ? moment(maximumDate).endOf('day').toDate() : undefined}
      onConfirm={date => onConfirm(moment(date).format(DATE_FORMAT))}
      onCancel={() => onCancel()}
    />
  );
}
