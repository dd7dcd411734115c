import {CATEGORIES} from 'cpd-rules';
import {StyleSheet} from 'react-native';
import {Chip, ChipScroller} from '../components';
import {courseStrings} from '../strings/courses';
import {CATEGORY_LABELS} from '../strings/labels';

const OPTIONS = [
  ...CATEGORIES.map(value => ({field: 'category', value, label: CATEGORY_LABELS[value]})),
  ...Object.entries(courseStrings.modes).map(([value, label]) => ({field: 'mode', value, label})),
];

/** `filters` has at most one `category` and one `mode`. Pressing a selected chip clears it. */
export function CourseFilters({filters, onChange}) {
  return (
    <ChipScroller style={styles.scroller}>
      <Chip
        role="checkbox"
        label={courseStrings.all}
        isSelected={!filters.category && !filters.mode}
        onPress={() => onChange({})}
      />
      {OPTIONS.map(({field, value, label}) => (
        <Chip
          key={value}
          role="checkbox"
          label={label}
          isSelected={filters[field] === value}
          onPress={() => onChange({...filters, [field]: filters[field] === value ? undefined : value})}
        />
      ))}
    </ChipScroller>
  );
}

const styles = StyleSheet.create({
  scroller: {marginTop: -6},
});
