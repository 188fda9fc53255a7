import { IS_ANDROID } from './phone';

export const SYSTEM_COMMANDS = {
  advanceTime: ({ clock }, { durationMs }) => clock.advanceTo(clock.now + durationMs),
  approachNextAlert: ({ clock, oracle }, { offsetMs }) =>
    clock.advanceTo(oracle.findNextFireTime() + offsetMs),
  killProcess: ({ phone }) => phone.killProcess(),

  changeTimezone({ phone }, { timezone }) {
    phone.timezone = timezone;
  },

  leaveApp({ phone }, { dropsDeliveredEvents }) {
    Object.assign(phone, { isForeground: false, dropsDeliveredEvents });
  },

  injectFaults({ phone }, { faults }) {
    phone.faults = faults.flatMap(({ skipCount, fault }) => [
      ...Array(skipCount).fill(undefined),
      fault,
    ]);
  },

  forceStop(session) {
    session.phone.forceStop();
    if (IS_ANDROID) session.startOutage('force-stop');
  },

  async reboot(session, { durationMs }) {
    const { phone, clock } = session;
    session.startOutage('phone off');
    phone.killProcess();
    phone.system.powerOff();
    await clock.advanceTo(clock.now + durationMs);
    session.endOutages('phone off');
    session.endAlarmOutages();
    phone.system.powerOn();
  },

  toggleExactAlarms(session) {
    if (!IS_ANDROID) return;
    const isGranted = !session.phone.system.canScheduleExactAlarms;
    session.phone.setExactAlarmPermission(isGranted);
    if (isGranted) {
      session.endOutages('inexact alarm');
      session.endAlarmOutages();
    } else {
      session.startOutage('inexact alarm');
      session.startOutage('exact alarms revoked');
    }
  },

  async denyNotifications(session, { durationMs }) {
    const { phone, clock } = session;
    session.startOutage('notifications off');
    phone.killProcess();
    phone.system.authorizationStatus = 0;
    await clock.advanceTo(clock.now + durationMs);
    phone.system.authorizationStatus = 1;
    await session.ensureForeground();
    session.endOutages('notifications off');
  },
};
