import {LIMITS} from 'cpd-rules';
import {useState} from 'react';
import {IconButton, TextField} from '../components';
import {authStrings} from '../strings/auth';

const strings = authStrings.password;
const NEW_PASSWORD_PROPS = {
  autoComplete: 'new-password',
  passwordRules: `minlength: ${LIMITS.minPasswordLength}; maxlength: ${LIMITS.maxPasswordLength};`,
  hint: strings.newHint,
};

/** A masked field with a button that reveals it. `isNew` lets a password manager suggest a password. */
export function PasswordField({label = strings.label, isNew = false, ...props}) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      name="password"
      label={label}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      spellCheck={false}
      enterKeyHint="go"
      submitBehavior="submit"
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? strings.hide(label) : strings.show(label)}
          color="textSecondary"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...(isNew && NEW_PASSWORD_PROPS)}
      {...props}
    />
  );
}
