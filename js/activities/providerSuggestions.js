import {normalizeSearchText} from 'cpd-rules';

const MAX_SUGGESTION_COUNT = 4;

/** Lists each provider of `activities` once, in their order, as `{name, searchText}`. */
export function listProviders(activities) {
  const providersBySearchText = new Map();
  for (const name of new Set(activities.map(activity => activity.providerName))) {
    const searchText = normalizeSearchText(name);
    if (searchText && !providersBySearchText.has(searchText)) {
      providersBySearchText.set(searchText, {name, searchText});
    }
  }
  return [...providersBySearchText.values()];
}

/** Returns the names of the first `providers` that contain `typedText`, other than `typedText` itself. */
export function suggestProviders(providers, typedText) {
  const typedSearchText = normalizeSearchText(typedText);
  return providers
    .filter(({name, searchText}) => name !== typedText.trim() && searchText.includes(typedSearchText))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({name}) => name);
}
