import {ACTIVITY_TYPES, CATEGORIES, parseHours} from 'cpd-rules';
import {useWatch} from 'react-hook-form';
import {ChipField, Icon, RadioCardField, TextField} from '../components';
import {activityFormStrings} from '../strings/activityForm';
import {ACTIVITY_TYPE_LABELS, CATEGORY_LABELS} from '../strings/labels';
import {DateFields} from './DateFields';
import {HoursField} from './HoursField';
import {ProviderField} from './ProviderField';

const TYPE_OPTIONS = ACTIVITY_TYPES.map(value => ({value, label: ACTIVITY_TYPE_LABELS[value]}));
const CATEGORY_OPTIONS = CATEGORIES.map(value => ({
  value,
  label: CATEGORY_LABELS[value],
  description: activityFormStrings.categoryDescriptions[value],
}));
const UNVERIFY_HINT_PROPS = {hint: activityFormStrings.unverify.hint, hintTone: 'warning'};
const READ_ONLY_PROPS = {readOnly: true, trailing: <Icon name="lock-outline" color="textSecondary" />};

/** Every field of an activity. `verifiedActivity` is the stored activity while it is verified, otherwise null. */
export function ActivityFields({form, latestDate, verifiedActivity}) {
  const {control, setFocus} = form;
  const [hours, category] = useWatch({control, name: ['hours', 'category']});
  const signedTextProps = verifiedActivity && READ_ONLY_PROPS;
  const getSignedValueProps = (name, value) =>
    verifiedActivity && verifiedActivity[name] !== value ? UNVERIFY_HINT_PROPS : null;

  return (
    <>
      <TextField
        control={control}
        name="title"
        label={activityFormStrings.title}
        placeholder={activityFormStrings.titlePlaceholder}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('providerName')}
        {...signedTextProps}
      />
      <ProviderField form={form} {...signedTextProps} />
      <ChipField control={control} name="type" label={activityFormStrings.type} options={TYPE_OPTIONS} />
      <RadioCardField
        control={control}
        name="category"
        label={activityFormStrings.category}
        hint={activityFormStrings.categoryHint}
        options={CATEGORY_OPTIONS}
        isHorizontal
        {...getSignedValueProps('category', category)}
      />
      <DateFields form={form} latestDate={latestDate} isReadOnly={Boolean(verifiedActivity)} />
      <HoursField form={form} {...getSignedValueProps('hours', parseHours(hours))} />
      <TextField
        control={control}
        name="learningOutcome"
        label={activityFormStrings.learningOutcome}
        placeholder={activityFormStrings.learningOutcomePlaceholder}
        isOptional
        multiline
      />
      <TextField control={control} name="notes" label={activityFormStrings.notes} isOptional multiline />
    </>
  );
}
