import {isActivityInRange, normalizeSearchText, splitSearchTerms} from 'cpd-rules';

/**
 * @typedef {object} ActivityFilters A null filter matches every activity.
 * @property {{startDate: string, endDate: string} | null} cycle
 * @property {string | null} category
 * @property {'with' | 'without' | null} evidence
 * @property {{activityIds: string[], label?: string} | null} selection The activities that another screen linked to.
 */

/** @param {ActivityFilters} filters */
export function filterActivities(activities, {cycle, category, evidence, selection}) {
  const selectedIds = selection && new Set(selection.activityIds);
  return activities.filter(
    activity =>
      (!cycle || isActivityInRange(activity, cycle)) &&
      (!category || activity.category === category) &&
      (!evidence || evidence === (activity.evidence.length > 0 ? 'with' : 'without')) &&
      (!selectedIds || selectedIds.has(activity.id)),
  );
}

/**
 * Returns `searchActivities(activities, searchText)`, which keeps those whose title or provider has every word.
 * It normalises each version of an activity once, even for an empty search, so a keystroke only compares strings.
 */
export function createActivitySearch() {
  const textsByActivity = new WeakMap();

  function getSearchableText(activity) {
    if (!textsByActivity.has(activity)) {
      textsByActivity.set(activity, normalizeSearchText(`${activity.title} ${activity.providerName}`));
    }
    return textsByActivity.get(activity);
  }

  return function searchActivities(activities, searchText) {
    const terms = splitSearchTerms(searchText);
    return activities.filter(activity => {
      const text = getSearchableText(activity);
      return terms.every(term => text.includes(term));
    });
  };
}
