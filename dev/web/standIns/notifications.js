import {getDeviceState, subscribeToEvents, updateDeviceState} from '../deviceState';

const POLL_INTERVAL_MS = 500;

function removeNotifications(stateKey, ids) {
  updateDeviceState({[stateKey]: getDeviceState()[stateKey].filter(({id}) => !ids.includes(id))});
}

function upsertNotification(stateKey, notification) {
  const otherNotifications = getDeviceState()[stateKey].filter(({id}) => id !== notification.id);
  updateDeviceState({[stateKey]: [...otherNotifications, notification]});
}

function displayNotification(notification) {
  if (getDeviceState().permissionStatuses.notifications === 'granted') {
    upsertNotification('displayedNotifications', notification);
  }
}

function fireDueNotifications() {
  for (const notification of getDeviceState().scheduledNotifications) {
    if (notification.fireAt <= Date.now()) {
      removeNotifications('scheduledNotifications', [notification.id]);
      displayNotification(notification);
    }
  }
}

export function pressNotification({id, data}) {
  removeNotifications('displayedNotifications', [id]);
  window.dispatchEvent(new CustomEvent('notificationpress', {detail: data}));
}

export function createNotifications(initialData) {
  // A phone fires notifications while the app is closed, so those that are due fire before the app starts.
  fireDueNotifications();
  setInterval(fireDueNotifications, POLL_INTERVAL_MS);

  return {
    listScheduled: async () =>
      getDeviceState().scheduledNotifications.map(({id, fireAt, title, body}) => ({id, fireAt, title, body})),
    async schedule(notification) {
      if (notification.fireAt <= Date.now()) {
        throw new Error(`fireAt must be in the future, received ${notification.fireAt}`);
      }
      upsertNotification('scheduledNotifications', notification);
    },
    display: async notification => displayNotification(notification),
    cancel: async ids => removeNotifications('scheduledNotifications', ids),
    cancelAll: async () => updateDeviceState({scheduledNotifications: [], displayedNotifications: []}),
    getInitialData: async () => initialData,
    subscribeToPress: listener => subscribeToEvents(['notificationpress'], event => listener(event.detail)),
  };
}
