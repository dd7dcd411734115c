import {useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import {ScrollView, StyleSheet} from 'react-native';
import {Chip, TextField} from '../components';
import {activityFormStrings} from '../strings/activityForm';
import {useActivities} from '../sync';
import {spacing} from '../theme';
import {listProviders, suggestProviders} from './providerSuggestions';

/** The provider's name, with matching providers of earlier activities as suggestions. */
export function ProviderField({form: {control, setValue}, ...inputProps}) {
  const activities = useActivities();
  const providers = useMemo(() => listProviders(activities), [activities]);
  const typedText = useWatch({control, name: 'providerName'});
  const suggestions = inputProps.readOnly ? [] : suggestProviders(providers, typedText);

  return (
    <TextField
      control={control}
      name="providerName"
      label={activityFormStrings.provider}
      placeholder={activityFormStrings.providerPlaceholder}
      isOptional={!inputProps.readOnly}
      autoCapitalize="words"
      enterKeyHint="done"
      {...inputProps}>
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.suggestions}>
          {suggestions.map(name => (
            <Chip
              key={name}
              icon="history"
              label={name}
              aria-label={activityFormStrings.useProvider(name)}
              onPress={() => setValue('providerName', name, {shouldDirty: true, shouldValidate: true})}
            />
          ))}
        </ScrollView>
      )}
    </TextField>
  );
}

const SCREEN_MARGIN = 20;

const styles = StyleSheet.create({
  scroller: {marginHorizontal: -SCREEN_MARGIN, marginTop: -spacing.xs, marginBottom: -6},
  suggestions: {gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN},
});
