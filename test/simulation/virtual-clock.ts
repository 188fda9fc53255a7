const { setImmediate: setRealImmediate } = jest.requireActual('node:timers');

/**
 * Runs `Date.now` and `setTimeout` on simulated time. A timer has an owner, so that killing a
 * process drops its timers and leaves those of the operating system.
 */
export class VirtualClock {
  timers = [];

  constructor(now) {
    this.now = now;
    const originals = { now: Date.now, setTimeout, clearTimeout };
    Date.now = () => this.now;
    globalThis.setTimeout = (callback, delayMs = 0) =>
      this.addTimer(this.now + delayMs, callback, 'process');
    globalThis.clearTimeout = (timer) => this.removeTimer(timer);
    this.uninstall = () => {
      Date.now = originals.now;
      globalThis.setTimeout = originals.setTimeout;
      globalThis.clearTimeout = originals.clearTimeout;
    };
  }

  addTimer(time, callback, owner = 'system') {
    const timer = { time: Math.max(time, this.now), callback, owner };
    const index = this.timers.findIndex((other) => other.time > timer.time);
    this.timers.splice(index === -1 ? this.timers.length : index, 0, timer);
    return timer;
  }

  removeTimer(timer) {
    const index = this.timers.indexOf(timer);
    if (index !== -1) this.timers.splice(index, 1);
  }

  removeProcessTimers() {
    this.timers = this.timers.filter(({ owner }) => owner !== 'process');
  }

  /** Runs timers in order while `shouldContinue(nextTimer)`, draining promises after each. */
  async runWhile(shouldContinue) {
    await new Promise(setRealImmediate);
    while (this.timers.length > 0 && shouldContinue(this.timers[0])) {
      const { time, callback } = this.timers.shift();
      this.now = time;
      callback();
      await new Promise(setRealImmediate);
    }
  }

  async advanceTo(time) {
    await this.runWhile((timer) => timer.time <= time);
    this.now = Math.max(this.now, time);
  }
}
