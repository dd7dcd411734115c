import {useCallback, useMemo, useState} from 'react';
import {useCvSelection} from './useCvSelection';

/**
 * The CV's selection with the user's unsaved choices on top. Only the choices are held, so a change that arrives from
 * another phone meanwhile is kept for every other activity.
 */
export function useSelectionDraft() {
  const {eligibleActivities, selectedActivities: savedActivities, saveSelection} = useCvSelection();
  const [choicesById, setChoicesById] = useState(() => new Map());
  const savedIds = useMemo(() => new Set(savedActivities.map(({id}) => id)), [savedActivities]);

  const isSelected = id => choicesById.get(id) ?? savedIds.has(id);
  const selectedActivities = eligibleActivities.filter(({id}) => isSelected(id));
  const setSelected = useCallback(
    (ids, isChosen) => setChoicesById(choices => new Map([...choices, ...ids.map(id => [id, isChosen])])),
    [],
  );

  return {
    eligibleCount: eligibleActivities.length,
    selectedCount: selectedActivities.length,
    hasChanges: eligibleActivities.some(({id}) => isSelected(id) !== savedIds.has(id)),
    isSelected,
    setSelected,
    saveDraft: () => saveSelection(selectedActivities),
  };
}
