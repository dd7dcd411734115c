import {joiResolver} from '@hookform/resolvers/joi';
import {useForm} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {authStrings} from '../strings/auth';
import {getAccountErrorMessage} from './accountErrors';

const EMAIL_ERRORS = {
  email_taken: {name: 'email', message: authStrings.email.taken},
  // The server's email syntax can differ from the form's in rare cases.
  validation_failed: {name: 'email', message: authStrings.email.invalid},
};

/**
 * A form that `onSubmit(values)` sends to the server. `errorsByCode` maps an API error code to the `{name, message}` of
 * the field that caused it; any other failure becomes `submitError`.
 */
export function useAccountForm({schema, defaultValues, errorsByCode, onSubmit}) {
  const form = useForm({defaultValues, resolver: joiResolver(schema)});
  const {errors, isSubmitting} = form.formState;
  const knownErrors = {...('email' in defaultValues && EMAIL_ERRORS), ...errorsByCode};

  async function sendValues(values) {
    Keyboard.dismiss();
    try {
      await onSubmit(values);
    } catch (error) {
      const {name = 'root', message = getAccountErrorMessage(error)} = knownErrors[error.code] ?? {};
      form.setError(name, {type: error.code, message});
    }
  }

  // The keyboard's return key stays active while the submit button is busy.
  const submit = () => !isSubmitting && form.handleSubmit(sendValues)();

  return {...form, errors, isSubmitting, submitError: errors.root?.message, submit};
}
