import {useLocalValue} from '../sync';

/** The scanned codes that are not logged yet, as `{text, scannedAt}`, oldest first. They survive a restart. */
export function useUnverifiedCodes() {
  const [codes, setCodes] = useLocalValue('unverifiedCodes', []);

  // Both resolve to false when the phone's storage refuses the write, which must not interrupt a scan.
  const updateCodes = update =>
    setCodes(update).then(
      () => true,
      () => false,
    );

  return {
    codes,
    keepCode: text =>
      updateCodes(current =>
        current.some(code => code.text === text) ? current : [...current, {text, scannedAt: Date.now()}],
      ),
    removeCode: text => updateCodes(current => current.filter(code => code.text !== text)),
  };
}
