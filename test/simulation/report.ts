export const VIOLATIONS = ['lost', 'late', 'duplicate', 'unexpected'];

export class Report {
  sequenceCount = 0;
  simulatedMs = 0;
  expectedCount = 0;
  deliveredCount = 0;
  /** By outcome, the number of alerts that were and were not delivered. */
  outcomes = {};

  addSequence(findings, durationMs) {
    this.sequenceCount++;
    this.simulatedMs += durationMs;
    for (const { outcome, isDelivered } of findings) {
      this.outcomes[outcome] ??= { delivered: 0, undelivered: 0 };
      this.outcomes[outcome][isDelivered ? 'delivered' : 'undelivered']++;
      if (isDelivered !== undefined) this.expectedCount++;
      if (isDelivered) this.deliveredCount++;
    }
  }

  formatText(heading) {
    const countOutcome = (name) =>
      Object.values(this.outcomes[name] ?? {}).reduce((sum, count) => sum + count, 0);
    const exceptions = Object.entries(this.outcomes).filter(
      ([name]) => name !== 'onTime' && !VIOLATIONS.includes(name),
    );
    return [
      `${heading}: ${this.sequenceCount} sequences, ${(this.simulatedMs / 31_557_600_000).toFixed(1)} simulated years`,
      `  expected ${this.expectedCount}, delivered ${this.deliveredCount}, on time ${countOutcome('onTime')}`,
      `  ${VIOLATIONS.map((name) => `${name} ${countOutcome(name)}`).join(', ')}`,
      ...exceptions
        .sort()
        .map(
          ([cause, { delivered, undelivered }]) =>
            `  excepted, ${cause}: ${delivered} delayed, ${undelivered} not delivered`,
        ),
      '',
    ].join('\n');
  }
}
