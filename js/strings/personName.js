const HONORIFIC_PATTERN = /^(dr|doctor|prof|professor|assoc|associate|a\/prof|mr|mrs|ms|miss|mx)\.?$/i;

/** Returns the words of `fullName` without honorifics. The last word always stays. */
function listNames(fullName) {
  const words = fullName.normalize().trim().split(/\s+/);
  return words.filter((word, index) => index === words.length - 1 || !HONORIFIC_PATTERN.test(word));
}

export function getFirstName(fullName) {
  return listNames(fullName)[0];
}

/** Returns the first letters of the first and last names: "MT" for "Dr Mia Tran". */
export function getInitials(fullName) {
  const names = listNames(fullName);
  const outerNames = names.length > 1 ? [names[0], names.at(-1)] : names;
  return outerNames.map(name => Array.from(name)[0].toUpperCase()).join('');
}
