/**
 * A permission starts as 'denied' (not asked yet) unless `initialStatuses` names it. As on a phone, `request` prompts
 * only in that state; the prompt's answer is 'granted' until `setAnswer` changes it.
 */
export function createFakePermissions(initialStatuses = {}) {
  const statuses = {camera: 'denied', location: 'denied', notifications: 'denied', ...initialStatuses};
  const answers = {camera: 'granted', location: 'granted', notifications: 'granted'};
  const requestedNames = [];
  let settingsOpenCount = 0;

  return {
    check: async name => statuses[name],
    async request(name) {
      requestedNames.push(name);
      if (statuses[name] === 'denied') {
        statuses[name] = answers[name];
      }
      return statuses[name];
    },
    async openSettings() {
      settingsOpenCount += 1;
    },

    setStatus(name, status) {
      statuses[name] = status;
    },
    setAnswer(name, status) {
      answers[name] = status;
    },
    getRequestedNames: () => [...requestedNames],
    getSettingsOpenCount: () => settingsOpenCount,
  };
}
