import {useNavigation} from '@react-navigation/native';
import {useFormContext} from 'react-hook-form';
import {Keyboard} from 'react-native';

/** Returns a handler that validates `fieldNames`, then opens `nextScreenName` or focuses the first invalid field. */
export function useStepSubmit(fieldNames, nextScreenName) {
  const navigation = useNavigation();
  const {getValues, setValue, trigger} = useFormContext();

  return async function submitStep() {
    // The form revalidates a field on each change only after it is touched.
    fieldNames.forEach(name => setValue(name, getValues(name), {shouldTouch: true}));
    if (await trigger(fieldNames, {shouldFocus: true})) {
      Keyboard.dismiss();
      navigation.navigate(nextScreenName);
    }
  };
}
