/** A calendar date and clock time in no timezone, encoded as the milliseconds of those fields in UTC. */
export type WallClockTime = number;
