import { BaseSystem, EVENT_TYPES } from './base-system';

const MAX_PENDING_COUNT = 64;

/** Follows NotifeeCore.m and NotifeeCoreUtil.m of react-native-notify-kit. */
export class IosSystem extends BaseSystem {
  categories = [];
  isSoundEnabled = true;

  getSettings() {
    return {
      authorizationStatus: this.authorizationStatus,
      ios: { sound: Number(this.isSoundEnabled) },
    };
  }

  deliverRequest(notification) {
    const { id, title, body = '', ios } = notification;
    this.removeTrigger(id);
    if (this.authorizationStatus !== 1) return;
    const { actions = [] } =
      this.categories.find((category) => category.id === ios.categoryId) ?? {};
    this.recordDelivery(notification, {
      title,
      body,
      isAudible: this.isSoundEnabled && Boolean(ios.sound),
      lockScreenActions: actions
        .filter((action) => !action.foreground && !action.authenticationRequired)
        .map((action) => action.title),
    });
    this.emitEvent(EVENT_TYPES.delivered, { notification });
  }

  armTrigger(id) {
    const { notification, trigger } = this.triggers.get(id);
    this.setAlarm(id, trigger.timestamp, () => this.deliverRequest(notification));
  }

  powerOff() {
    for (const id of this.triggers.keys()) this.disarmTrigger(id);
  }

  powerOn() {
    for (const id of this.triggers.keys()) this.armTrigger(id);
  }

  /** Closing the app from the switcher leaves its requests pending. */
  forceStop() {}

  handlePress({ id }) {
    this.displayed.delete(id);
  }

  createNativeMethods() {
    return {
      ...this.createCommonMethods(),
      setNotificationCategories: (categories) => void (this.categories = categories),
      createTriggerNotification: (notification, trigger) => {
        this.removeTrigger(notification.id);
        // A calendar trigger has whole seconds, and never fires when it matches no future date.
        const timestamp = Math.floor(trigger.timestamp / 1000) * 1000;
        if (timestamp <= this.clock.now) return;
        this.triggers.set(notification.id, { notification, trigger: { ...trigger, timestamp } });
        this.armTrigger(notification.id);
        if (this.triggers.size > MAX_PENDING_COUNT) {
          this.limitViolations.push(`${this.triggers.size} pending requests`);
          this.removeTrigger(this.triggers.keys().next().value);
        }
        this.emitEvent(EVENT_TYPES.triggerCreated, { notification });
      },
      displayNotification: (notification) => this.deliverRequest(notification),
      cancelTriggerNotification: (id) => this.removeTrigger(id),
      cancelDisplayedNotification: (id) => void this.displayed.delete(id),
    };
  }
}
