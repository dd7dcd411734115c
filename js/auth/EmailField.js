import {TextField} from '../components';
import {authStrings} from '../strings/auth';

/** The form's `email` field. With `onNext` the return key moves on to another field; `onSubmitEditing` ends the form. */
export function EmailField({onNext, ...props}) {
  return (
    <TextField
      name="email"
      label={authStrings.email.label}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      // iOS pairs a saved password only with a "username" field.
      textContentType="username"
      autoCorrect={false}
      spellCheck={false}
      enterKeyHint={onNext ? 'next' : 'send'}
      submitBehavior="submit"
      onSubmitEditing={onNext}
      {...props}
    />
  );
}
