import {useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {Chip, ChipScroller, TextField} from '../components';
import {activityFormStrings} from '../strings/activityForm';
import {useActivities} from '../sync';
import {spacing} from '../theme';
import {listProviders, suggestProviders} from './providerSuggestions';

const SCREEN_MARGIN = 20;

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
        <ChipScroller screenMargin={SCREEN_MARGIN} style={styles.suggestions}>
          {suggestions.map(name => (
            <Chip
              key={name}
              icon="history"
              label={name}
              aria-label={activityFormStrings.useProvider(name)}
              onPress={() => setValue('providerName', name, {shouldDirty: true, shouldValidate: true})}
            />
          ))}
        </ChipScroller>
      )}
    </TextField>
  );
}

const styles = StyleSheet.create({
  suggestions: {marginTop: -spacing.xs},
});
