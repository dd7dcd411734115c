import {listProviders, suggestProviders} from './providerSuggestions';

function getSuggestions(providerNames, typedText) {
  return suggestProviders(listProviders(providerNames.map(providerName => ({providerName}))), typedText);
}

test('an empty field suggests the four most recent providers', () => {
  expect(getSuggestions(['A', '', 'B', 'C', 'D', 'E'], '')).toEqual(['A', 'B', 'C', 'D']);
});

test('a provider typed in several ways is suggested once, as it was last written', () => {
  expect(getSuggestions(['Café Dental', 'cafe dental', 'Yarra'], 'CAFE')).toEqual(['Café Dental']);
});

test('the provider that is already typed is not suggested', () => {
  expect(getSuggestions(['ADA', 'ADA NSW'], 'ADA ')).toEqual(['ADA NSW']);
});
