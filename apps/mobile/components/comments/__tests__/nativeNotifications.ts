import { EventEmitter } from "node:events";

/**
 * The native modules under expo-notifications, answering as their Swift and
 * Kotlin source does. The library's own JavaScript runs for real on top.
 */
export const phone = {
  permission: { status: "granted", granted: true, canAskAgain: true },
  lastResponse: null,
  scheduled: [],
  channels: [],
  handled: [],
  tokenRequests: 0,
};

export const nativeEvents = new EventEmitter();

const emitter = {
  addListener(name, listener) {
    nativeEvents.on(name, listener);
    return { remove: () => nativeEvents.off(name, listener) };
  },
  emit: (name, event) => nativeEvents.emit(name, event),
};

export const nativeModules = {
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => phone.permission,
    requestPermissionsAsync: async () =>
      (phone.permission = { ...phone.permission, status: "granted" }),
  },
  ExpoNotificationScheduler: {
    scheduleNotificationAsync: async (identifier, content, trigger) =>
      void phone.scheduled.push({ identifier, content, trigger }),
  },
  ExpoNotificationChannelManager: {
    setNotificationChannelAsync: async (id, channel) =>
      void phone.channels.push({ id, ...channel }),
  },
  ExpoNotificationsEmitter: {
    ...emitter,
    getLastNotificationResponse: () => phone.lastResponse,
    clearLastNotificationResponse: () => void (phone.lastResponse = null),
  },
  ExpoNotificationsHandlerModule: {
    ...emitter,
    handleNotificationAsync: async (_id, behavior) =>
      void phone.handled.push(behavior),
  },
  ExpoNotificationPresenter: {
    dismissAllNotificationsAsync: async () => void (phone.scheduled = []),
  },
  ExpoPushTokenManager: {
    ...emitter,
    getDevicePushTokenAsync: async () => String(++phone.tokenRequests),
  },
  NotificationsServerRegistrationModule: {
    getRegistrationInfoAsync: async () => null,
  },
};

/** Android hands a notification's data back as JSON text, iOS as an object. */
export function tap({ identifier, content: { data, ...content } }, os) {
  const stored =
    os === "android" ? { dataString: JSON.stringify(data) } : { data };
  phone.lastResponse = {
    actionIdentifier: "expo.modules.notifications.actions.DEFAULT",
    notification: {
      request: { identifier, content: { ...content, ...stored } },
    },
  };
  nativeEvents.emit("onDidReceiveNotificationResponse", phone.lastResponse);
}
