import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import {Banner} from '../Banner';
import {Screen} from '../Screen';

/** A `Screen` spaced for fields. `error`, the reason for a failed save, shows above the `footer` buttons. */
export function FormScreen({error, footer, ...props}) {
  return (
    <Screen
      background="surface"
      contentStyle={styles.content}
      footer={
        <>
          {error ? <Banner tone="error" message={error} /> : null}
          {footer}
        </>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.lg, paddingHorizontal: 20},
});
