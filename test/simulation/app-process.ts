const ReactNative = jest.requireActual('react-native');

const { AppRegistry, DeviceEventEmitter, Platform } = ReactNative;
const EVENT_NAME = 'app.notifee.notification-event';

let currentNativeModule;
let headlessTask;

/** The library keeps its native module for good, so this one forwards to the current process. */
ReactNative.NativeModules.NotifeeApiModule = new Proxy(
  { addListener() {}, removeListeners() {}, getConstants: () => ({ ANDROID_API_LEVEL: 36 }) },
  { get: (target, name) => target[name] ?? currentNativeModule?.[name] },
);
jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((name, getTask) => {
  if (name === EVENT_NAME) headlessTask = getTask();
});

const { default: notifee } = jest.requireActual('react-native-notify-kit');

const { createScheduler } = jest.requireActual('@/adapters/scheduler');
const { startServices } = jest.requireActual('@/services/lifecycle');

/**
 * Starts the shipped services on the real adapter and the library's JavaScript. All of their
 * state is in the returned context, so a new context with new subscriptions is a new process.
 */
export function startProcess(nativeModule, dependencies) {
  currentNativeModule = nativeModule;
  notifee.emitter.removeAllListeners(EVENT_NAME);
  return startServices({ ...dependencies, scheduler: createScheduler() });
}

/** Sends an event by the route that the library's native code takes. */
export function dispatchEvent(event, isForeground) {
  if (isForeground) return DeviceEventEmitter.emit(EVENT_NAME, event);
  if (Platform.OS === 'android') return headlessTask(event);
  return DeviceEventEmitter.emit(`${EVENT_NAME}-background`, event);
}
