import { existsSync } from 'node:fs';
import path from 'node:path';
import unescapeHtml from 'lodash/unescape';
import { Platform } from 'react-native';
import { EventType } from 'react-native-notify-kit/dist/types/Notification.js';
import validateChannel from 'react-native-notify-kit/dist/validators/validateAndroidChannel.js';
import validateAndroid from 'react-native-notify-kit/dist/validators/validateAndroidNotification.js';
import validateNotification from 'react-native-notify-kit/dist/validators/validateNotification.js';
import validateTrigger from 'react-native-notify-kit/dist/validators/validateTrigger.js';
import { control as permissions } from './permissions';

export * from 'react-native-notify-kit/dist/types/Notification.js';
export * from 'react-native-notify-kit/dist/types/NotificationAndroid.js';
export * from 'react-native-notify-kit/dist/types/NotificationIOS.js';
export * from 'react-native-notify-kit/dist/types/Trigger.js';

const IOS_PENDING_LIMIT = 64;
const DRAWABLES = path.join(__dirname, '../../android/app/src/main/res/drawable');

const fresh = () => ({
  triggers: new Map(),
  shown: new Map(),
  channels: new Map(),
  channelsBlocked: false,
  exactAlarms: true,
  alarmSettingsOpened: 0,
  lastTap: null,
  launchIntent: null,
  bufferedEvents: [],
  foregroundObservers: new Set(),
});
const state = (globalThis.fakeNotifyKit ??= fresh());
// Loading this module again is a new run of the app, which has registered nothing yet.
state.foregroundObservers = new Set();
state.backgroundObserver = null;

const isAndroid = () => Platform.OS === 'android';
const bySoonest = (a, b) => a.fireAt - b.fireAt;
const armed = () => [...state.triggers.values()].filter((each) => each.isArmed).sort(bySoonest);

/** Android draws the text as HTML: tags vanish and white space collapses. */
const drawn = (text = '') =>
  isAndroid()
    ? unescapeHtml(
        text
          .replace(/[ \n]+/g, ' ')
          .replaceAll('<br>', '\n')
          .replace(/<\/?[a-z][^>]*>/gi, ''),
      )
    : text;

const asSeen = ({ notification, fireAt }) => ({
  id: notification.id,
  entryId: notification.data?.entryId,
  title: drawn(notification.title),
  body: drawn(notification.body),
  fireAt,
});

/** A phone would take these and then show nothing, or the wrong icon. */
function checkAndroidCanShow(android) {
  const { channelId, smallIcon } = validateAndroid(android);
  if (!state.channels.has(channelId)) throw new Error(`No channel "${channelId}" was created`);
  if (!existsSync(path.join(DRAWABLES, `${smallIcon}.xml`))) {
    throw new Error(`The Android project has no drawable "${smallIcon}"`);
  }
}

function isAudible({ android, ios }) {
  return Boolean(isAndroid() ? state.channels.get(android.channelId).sound : ios?.sound);
}

function flushBufferedEvents(observer) {
  state.bufferedEvents.splice(0).forEach((event) => Promise.resolve(event).then(observer));
}

export default {
  async createChannel(channel) {
    const valid = validateChannel(channel);
    if (!isAndroid()) return '';
    if (!state.channels.has(valid.id)) state.channels.set(valid.id, valid);
    return valid.id;
  },

  isChannelBlocked: async (id) => state.channelsBlocked && state.channels.has(id),

  async getNotificationSettings() {
    return {
      authorizationStatus: permissions.isAllowed() ? 1 : 0,
      android: { alarm: isAndroid() && !state.exactAlarms ? 0 : 1 },
    };
  },

  async openAlarmPermissionSettings() {
    if (isAndroid()) state.alarmSettingsOpened += 1;
  },

  // Like the library's, this throws instead of rejecting.
  createTriggerNotification(notification, trigger) {
    const { id } = validateNotification(notification);
    const { timestamp } = validateTrigger(trigger);
    if (isAndroid()) checkAndroidCanShow(notification.android);
    state.triggers.set(id, {
      notification: { ...notification, id },
      fireAt: timestamp,
      isArmed: true,
    });
    if (!isAndroid()) {
      for (const late of armed().slice(IOS_PENDING_LIMIT)) {
        state.triggers.delete(late.notification.id);
      }
    }
    return Promise.resolve(id);
  },

  getTriggerNotificationIds: async () => [...state.triggers.keys()],

  cancelTriggerNotification(id) {
    if (typeof id !== 'string') throw new Error("'notificationId' expected a string value.");
    state.triggers.delete(id);
    return Promise.resolve();
  },

  async cancelAllNotifications() {
    state.triggers.clear();
    state.shown.clear();
  },

  async getInitialNotification() {
    const { lastTap, launchIntent } = state;
    state.lastTap = null;
    return lastTap ?? launchIntent;
  },

  onBackgroundEvent(observer) {
    state.backgroundObserver = observer;
    if (isAndroid()) flushBufferedEvents(observer);
  },

  onForegroundEvent(observer) {
    const subscription = { observer };
    state.foregroundObservers.add(subscription);
    flushBufferedEvents(observer);
    return () => state.foregroundObservers.delete(subscription);
  },
};

export const control = {
  reset() {
    Object.assign(state, fresh());
  },

  /** What will really ring, soonest first. */
  pending: () => armed().map(asSeen),

  shown: () => [...state.shown.values()].map(asSeen),

  /** Rings what is due at `Date.now()`, and returns what appeared. */
  deliverDue() {
    const due = armed().filter(({ fireAt }) => fireAt <= Date.now());
    due.forEach(({ notification }) => state.triggers.delete(notification.id));
    if (!permissions.isAllowed() || (isAndroid() && state.channelsBlocked)) return [];
    due.forEach((each) => state.shown.set(each.notification.id, each));
    return due.map(asSeen);
  },

  madeSound: (id) => isAudible(state.shown.get(id).notification),

  /** Taps a shown one while the app is in the 'foreground', in the 'background' or 'closed'. */
  async tap(id, { app = 'foreground' } = {}) {
    if (!state.shown.has(id)) throw new Error(`No notification "${id}" is shown`);
    const { notification } = state.shown.get(id);
    state.shown.delete(id);
    state.lastTap = { notification, pressAction: { id: 'default' } };
    const event = { type: EventType.PRESS, detail: state.lastTap };
    if (app === 'closed') {
      state.bufferedEvents.push(event);
      // Android keeps the intent, and starts the app with it again from the recent apps.
      if (isAndroid()) state.launchIntent = { notification };
    } else if (app === 'background') {
      if (!state.backgroundObserver) throw new Error('No background handler is registered');
      await state.backgroundObserver(event);
    } else {
      state.foregroundObservers.forEach(({ observer }) => observer(event));
    }
  },

  /** As after a force stop on Android: the library still lists alarms that will never ring. */
  dropAlarms() {
    state.triggers.forEach((each) => Object.assign(each, { isArmed: false }));
  },

  allowExactAlarms(isAllowed) {
    state.exactAlarms = isAllowed;
  },

  blockChannels(isBlocked) {
    state.channelsBlocked = isBlocked;
  },

  alarmSettingsOpened: () => state.alarmSettingsOpened,
};
