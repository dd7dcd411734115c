import {CATEGORIES, listCycles} from 'cpd-rules';
import {StyleSheet, View} from 'react-native';
import {DropdownChip} from '../components';
import {useToday} from '../services/useToday';
import {activityStrings} from '../strings/activities';
import {formatCycleYears} from '../strings/format';
import {CATEGORY_LABELS} from '../strings/labels';
import {useUser} from '../sync';
import {spacing} from '../theme';
import {ALL_CYCLES} from './useActivityFilters';

const {filters: filterStrings} = activityStrings;
const CATEGORY_OPTIONS = [
  {value: null, label: filterStrings.anyCategory},
  ...CATEGORIES.map(value => ({value, label: CATEGORY_LABELS[value]})),
];
const EVIDENCE_OPTIONS = [
  {value: null, label: filterStrings.anyEvidence},
  ...Object.entries(filterStrings.evidenceLabels).map(([value, label]) => ({value, label})),
];

export function ActivityFilterChips({filters: {cycle, category, evidence}, onChange}) {
  const cycleOptions = listCycles(useToday(), useUser().profession).map((item, index) => ({
    value: item.startDate,
    label: formatCycleYears(item),
    description: index === 0 ? filterStrings.currentCycle : undefined,
  }));
  return (
    <View style={styles.chips}>
      <DropdownChip
        title={filterStrings.cycle}
        label={cycle ? formatCycleYears(cycle) : filterStrings.allCycles}
        isSelected={Boolean(cycle)}
        options={[...cycleOptions, {value: ALL_CYCLES, label: filterStrings.allCycles}]}
        value={cycle?.startDate ?? ALL_CYCLES}
        onSelect={value => onChange({cycleDate: value})}
      />
      <DropdownChip
        title={filterStrings.category}
        label={CATEGORY_LABELS[category] ?? filterStrings.category}
        isSelected={Boolean(category)}
        options={CATEGORY_OPTIONS}
        value={category}
        onSelect={value => onChange({category: value})}
      />
      <DropdownChip
        title={filterStrings.evidence}
        label={filterStrings.evidenceLabels[evidence] ?? filterStrings.evidence}
        isSelected={Boolean(evidence)}
        options={EVIDENCE_OPTIONS}
        value={evidence}
        onSelect={value => onChange({evidence: value})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The chips wrap, since scrolling could hide a filter that a link has set.
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginBottom: -6},
});
