/** The library's EventType values. */
export const EVENT_TYPES = { press: 1, actionPress: 2, delivered: 3, triggerCreated: 7 };

/** What the Android and iOS models share. Its state outlives the app's process. */
export class BaseSystem {
  /** `{ notification, trigger }` by id, as the library lists them. */
  triggers = new Map();
  /** The OS timers by id. On Android they can be missing for a listed trigger. */
  alarms = new Map();
  displayed = new Map();
  /** Every notification that the user was shown. */
  deliveries = [];
  /** Ids of the notifications that the display limit discarded. */
  discarded = new Set();
  limitViolations = [];
  authorizationStatus = 1;
  initialNotification = null;
  openedSettings = [];

  constructor(clock, emitEvent) {
    this.clock = clock;
    this.emitEvent = emitEvent;
  }

  setAlarm(id, time, callback) {
    this.disarmTrigger(id);
    const timer = this.clock.addTimer(time, () => {
      this.alarms.delete(id);
      callback();
    });
    this.alarms.set(id, timer);
  }

  disarmTrigger(id) {
    this.clock.removeTimer(this.alarms.get(id));
    this.alarms.delete(id);
  }

  removeTrigger(id) {
    this.disarmTrigger(id);
    this.triggers.delete(id);
  }

  recordDelivery(notification, appearance) {
    this.displayed.set(notification.id, notification);
    this.deliveries.push({ time: this.clock.now, notification, ...appearance });
  }

  createCommonMethods() {
    return {
      getTriggerNotifications: () => [...this.triggers.values()],
      getDisplayedNotifications: () =>
        [...this.displayed].map(([id, notification]) => ({ id, notification })),
      getNotificationSettings: () => this.getSettings(),
      requestPermission: () => {
        if (this.authorizationStatus === -1) this.authorizationStatus = 1;
        return this.getSettings();
      },
      getInitialNotification: () => {
        const { initialNotification } = this;
        this.initialNotification = null;
        return initialNotification;
      },
    };
  }
}
