const HONORIFIC_PATTERN = /^(dr|doctor|prof|professor|assoc|associate|a\/prof|mr|mrs|ms|miss|mx)\.?$/i;

/** Returns the first letters of the first and last names: "MT" for "Dr Mia Tran". */
export function getInitials(fullName) {
  const words = fullName.normalize().trim().split(/\s+/);
  const names = words.filter((word, index) => index === words.length - 1 || !HONORIFIC_PATTERN.test(word));
  const outerNames = names.length > 1 ? [names[0], names.at(-1)] : names;
  return outerNames.map(name => Array.from(name)[0].toUpperCase()).join('');
}
