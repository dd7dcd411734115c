import notifee, {AndroidImportance, AndroidStyle, EventType, TriggerType} from '@notifee/react-native';
import {Platform} from 'react-native';

import {nativeStrings} from '../strings/native';

const CHANNEL = {
  id: 'reminders',
  name: nativeStrings.reminderChannelName,
  description: nativeStrings.reminderChannelDescription,
  importance: AndroidImportance.DEFAULT,
  sound: 'default',
};
const ANDROID_ACCENT_COLOR = '#0A7373';

/** On Android the library parses titles and bodies as HTML. */
function encodeText(text) {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

function decodeText(text) {
  return Platform.OS === 'android' ? text.replaceAll('&lt;', '<').replaceAll('&amp;', '&') : text;
}

async function prepareNotification({id, title, body, data = {}}) {
  await notifee.createChannel(CHANNEL);
  return {
    id,
    title: encodeText(title),
    body: encodeText(body),
    data,
    android: {
      channelId: CHANNEL.id,
      smallIcon: 'ic_notification',
      color: ANDROID_ACCENT_COLOR,
      // Without a press action, a tap does not open the app.
      pressAction: {id: 'default'},
      style: {type: AndroidStyle.BIGTEXT, text: encodeText(body)},
    },
    ios: {sound: 'default'},
  };
}

export function createNotifications() {
  const pressListeners = new Set();
  // On an iOS cold start, the tap arrives as an event, possibly before any screen has subscribed.
  let undeliveredData = null;

  // Android delivers a tap as a background event unless the app is already in front.
  async function handleEvent({type, detail}) {
    if (type === EventType.PRESS) {
      const data = detail.notification.data ?? {};
      undeliveredData = pressListeners.size === 0 ? data : null;
      pressListeners.forEach(listener => listener(data));
    }
  }
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    async listScheduled() {
      return (await notifee.getTriggerNotifications()).map(({notification, trigger}) => ({
        id: notification.id,
        fireAt: trigger.timestamp,
        title: decodeText(notification.title),
        body: decodeText(notification.body),
      }));
    },
    /** The default trigger needs no exact-alarm permission and survives a restart; Android may deliver it late. */
    async schedule({fireAt, ...notification}) {
      const trigger = {type: TriggerType.TIMESTAMP, timestamp: fireAt};
      await notifee.createTriggerNotification(await prepareNotification(notification), trigger);
    },
    async display(notification) {
      await notifee.displayNotification(await prepareNotification(notification));
    },
    async cancel(ids) {
      await Promise.all(ids.map(id => notifee.cancelTriggerNotification(id)));
    },
    cancelAll: () => notifee.cancelAllNotifications(),
    async getInitialData() {
      const data = (await notifee.getInitialNotification())?.notification.data ?? undeliveredData;
      undeliveredData = null;
      return data;
    },
    subscribeToPress(listener) {
      pressListeners.add(listener);
      return () => {
        pressListeners.delete(listener);
      };
    },
  };
}
