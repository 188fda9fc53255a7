import { Platform } from 'react-native';

import { handleForeground } from '@/services/lifecycle';
import { writeSettings } from '@/services/settings';

import { BERLIN_SETTINGS } from '../support/dependencies';
import { FakeBilling } from '../fakes/billing';
import { NOW } from '../support/records';
import { openTestConnection } from '../support/sqlite';
import { AndroidSystem } from './android-system';
import { dispatchEvent, startProcess } from './app-process';
import { EVENT_TYPES } from './base-system';
import { IosSystem } from './ios-system';
import { VirtualClock } from './virtual-clock';

export const IS_ANDROID = Platform.OS === 'android';

/** A simulated phone on which the app is installed with Pro. */
export class Phone {
  timezone = BERLIN_SETTINGS.timezone;
  nativeLatencyMs = 2;
  dropsDeliveredEvents = false;
  isForeground = false;
  process = null;
  /** Faults for the coming native calls, in order: "reject", "rejectAfter", "kill" or undefined. */
  faults = [];
  idCount = 0;
  keychainViolations = [];

  static async create(now = NOW) {
    const phone = new Phone(now);
    await writeSettings(phone.getServices(), { isPro: true });
    await phone.openApp();
    return phone;
  }

  constructor(now) {
    this.clock = new VirtualClock(now);
    this.connection = openTestConnection();
    const System = IS_ANDROID ? AndroidSystem : IosSystem;
    this.system = new System(this.clock, (type, detail) => this.emitEvent(type, detail));
  }

  async dispose() {
    this.killProcess();
    this.clock.uninstall();
    await this.connection.close();
  }

  /** A native call takes effect and settles after `nativeLatencyMs`, unless the process dies. */
  callNative(process, method, parameters) {
    return new Promise((resolve, reject) => {
      if (process !== this.process) return;
      process.pendingCallCount++;
      setTimeout(() => {
        process.pendingCallCount--;
        const fault = this.faults.shift();
        if (fault === 'kill') return this.killProcess({ isBusy: true });
        try {
          const result = fault === 'reject' ? undefined : method(...parameters);
          if (fault) throw new Error(`Injected fault: ${fault}`);
          resolve(result);
        } catch (error) {
          reject(error);
        }
      }, this.nativeLatencyMs);
    });
  }

  /** Starts the process if it is not running. */
  getServices() {
    if (this.process) return this.process.services;
    const process = { pendingCallCount: 0 };
    this.process = process;
    const nativeModule = Object.fromEntries(
      Object.entries(this.system.createNativeMethods()).map(([name, method]) => [
        name,
        (...parameters) => this.callNative(process, method, parameters),
      ]),
    );
    const accessKeychain = async () => {
      if (!this.isForeground) this.keychainViolations.push('keychain access while locked');
    };
    process.services = startProcess(nativeModule, {
      openConnection: async () => this.connection,
      billing: new FakeBilling(),
      tokenStore: { saveToken: accessKeychain, deleteToken: accessKeychain },
      generateId: () => `id-${++this.idCount}`,
      getRegionalSettings: () => ({ ...BERLIN_SETTINGS, timezone: this.timezone }),
    });
    process.services.alertStatus.subscribe((status) => this.onReconciled?.(status));
    return process.services;
  }

  killProcess({ isBusy = this.process?.pendingCallCount > 0 } = {}) {
    if (isBusy) this.onInterrupted?.();
    this.process = null;
    this.isForeground = false;
    this.clock.removeProcessTimers();
  }

  emitEvent(type, detail) {
    const isBackgroundDelivery = type === EVENT_TYPES.delivered && !this.isForeground;
    if (isBackgroundDelivery && (!IS_ANDROID || this.dropsDeliveredEvents)) return;
    this.getServices();
    return dispatchEvent({ type, detail }, this.isForeground);
  }

  /** Advances time until the process has no native call in flight. */
  waitUntilIdle() {
    return this.clock.runWhile(() => this.process?.pendingCallCount > 0);
  }

  async advanceTo(time) {
    await this.clock.advanceTo(time);
    await this.waitUntilIdle();
  }

  /** Calls a service, and waits for the reconciliation that it starts. */
  async runService(service, ...parameters) {
    const result = service(this.getServices(), ...parameters);
    await this.waitUntilIdle();
    return result;
  }

  openApp() {
    this.isForeground = true;
    // Not awaited, because it never settles if the process dies.
    void handleForeground(this.getServices());
    return this.waitUntilIdle();
  }

  /** `actionId` is "done", "snooze", or "default" for the notification's body. */
  pressNotification(notification, actionId) {
    const detail = { notification, pressAction: { id: actionId } };
    const isBodyPress = actionId === 'default';
    this.system.handlePress(notification);
    if (isBodyPress || !IS_ANDROID) this.system.initialNotification = detail;
    return this.emitEvent(isBodyPress ? EVENT_TYPES.press : EVENT_TYPES.actionPress, detail);
  }

  forceStop() {
    this.killProcess();
    this.system.forceStop();
  }

  async reboot(offDurationMs = 0) {
    this.killProcess();
    this.system.powerOff();
    await this.clock.advanceTo(this.clock.now + offDurationMs);
    this.system.powerOn();
    await this.advanceTo(this.clock.now);
  }

  /** Android stops the app on a revocation, and the library re-arms natively on a grant. */
  setExactAlarmPermission(isGranted) {
    this.system.canScheduleExactAlarms = isGranted;
    if (isGranted) return this.system.rearmStoredTriggers();
    this.killProcess();
    this.system.removeAlarms();
  }
}
