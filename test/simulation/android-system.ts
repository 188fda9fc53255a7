import { BaseSystem, EVENT_TYPES } from './base-system';

const MAX_ALARM_COUNT = 500;
const MAX_DISPLAYED_COUNT = 24;
const MISSED_TRIGGER_WINDOW_MS = 24 * 3_600_000;
const EXACT_WHILE_IDLE_ALARM_TYPE = 3;
const CANCEL_TYPES = { displayed: 1, trigger: 2 };
const HTML_ENTITIES = { amp: '&', lt: '<', gt: '>', nbsp: ' ' };

/** The text that `Html.fromHtml` displays. */
function renderHtml(html = '') {
  return html
    .replace(/[ \n]+/g, ' ')
    .replace(/(^|<br>) /g, '$1')
    .replace(/<br>/g, '\n')
    .replace(/<[^>]*>?/g, '')
    .replace(/&(amp|lt|gt|nbsp);/g, (_, name) => HTML_ENTITIES[name]);
}

/** Follows NotifeeAlarmManager.java and NotificationManager.java of react-native-notify-kit. */
export class AndroidSystem extends BaseSystem {
  channels = new Map();
  canScheduleExactAlarms = true;
  inexactDelayMs = 20 * 60_000;

  getSettings() {
    return {
      authorizationStatus: this.authorizationStatus,
      android: { alarm: Number(this.canScheduleExactAlarms) },
    };
  }

  armTrigger(id) {
    const { timestamp, alarmManager } = this.triggers.get(id).trigger;
    const isExact =
      this.canScheduleExactAlarms && alarmManager?.type === EXACT_WHILE_IDLE_ALARM_TYPE;
    this.setAlarm(id, timestamp + (isExact ? 0 : this.inexactDelayMs), () => {
      // The library deletes the stored trigger only after a successful display.
      if (this.displayNotification(this.triggers.get(id).notification)) this.triggers.delete(id);
    });
    if (this.alarms.size > MAX_ALARM_COUNT) this.limitViolations.push(`${this.alarms.size} alarms`);
  }

  /** Returns false where the library throws a SecurityException. */
  displayNotification(notification) {
    const { id, title, body, android } = notification;
    const channel = this.channels.get(android.channelId);
    if (this.authorizationStatus !== 1) return false;

    if (this.displayed.has(id) && android.onlyAlertOnce) {
      this.displayed.set(id, notification);
    } else if (this.displayed.size >= MAX_DISPLAYED_COUNT) {
      this.discarded.add(id);
    } else if (channel && !channel.blocked) {
      this.recordDelivery(notification, {
        title: renderHtml(title),
        body: renderHtml(android.style?.text ?? body),
        isAudible: Boolean(channel.soundURI) && channel.importance >= 3,
        lockScreenActions: (android.actions ?? [])
          .filter(({ pressAction }) => !pressAction.launchActivity)
          .map((action) => action.title),
      });
      if (android.timeoutAfter)
        this.clock.addTimer(this.clock.now + android.timeoutAfter, () => this.displayed.delete(id));
    }
    this.emitEvent(EVENT_TYPES.delivered, { notification });
    return true;
  }

  /** A shutdown, a force-stop and a revocation all leave the stored triggers in place. */
  removeAlarms() {
    for (const id of [...this.alarms.keys()]) this.disarmTrigger(id);
  }

  /** Runs natively after a boot and after the exact-alarm permission is granted. */
  rearmStoredTriggers() {
    for (const [id, { notification, trigger }] of [...this.triggers]) {
      if (!trigger.alarmManager) continue;
      const ageMs = this.clock.now - trigger.timestamp;
      if (ageMs <= 0) {
        this.armTrigger(id);
        continue;
      }
      if (ageMs <= MISSED_TRIGGER_WINDOW_MS) this.displayNotification(notification);
      this.removeTrigger(id);
    }
  }

  powerOff() {
    this.forceStop();
  }

  powerOn() {
    this.rearmStoredTriggers();
  }

  forceStop() {
    this.removeAlarms();
    this.displayed.clear();
  }

  handlePress({ id, android }) {
    if (android.autoCancel) this.displayed.delete(id);
  }

  createNativeMethods() {
    return {
      ...this.createCommonMethods(),
      createChannel: ({ id, importance, sound }) => {
        if (!this.channels.has(id))
          this.channels.set(id, { id, importance, soundURI: sound, blocked: false });
      },
      getChannel: (id) => this.channels.get(id) ?? null,
      createTriggerNotification: (notification, trigger) => {
        this.triggers.set(notification.id, { notification, trigger });
        this.armTrigger(notification.id);
        this.emitEvent(EVENT_TYPES.triggerCreated, { notification });
      },
      displayNotification: (notification) => {
        if (!this.displayNotification(notification))
          throw new Error('POST_NOTIFICATIONS is not granted');
      },
      cancelAllNotificationsWithIds: (ids, type) => {
        if (type !== CANCEL_TYPES.trigger) ids.forEach((id) => this.displayed.delete(id));
        if (type !== CANCEL_TYPES.displayed) ids.forEach((id) => this.removeTrigger(id));
      },
      openAlarmPermissionSettings: () => void this.openedSettings.push('alarms'),
      openNotificationSettings: (channelId) =>
        void this.openedSettings.push(channelId ? 'channel' : 'app'),
    };
  }
}
