/** A fixed-offset zone in which `now` falls in the given local hour, so that demos and tests work at any real hour. */
export function findZoneAtHour(localHour: number, now: Date): string {
  const hoursAhead = (localHour - now.getUTCHours() + 24) % 24;
  const offsetHours = hoursAhead > 12 ? hoursAhead - 24 : hoursAhead;
  // The Etc zones invert the sign: Etc/GMT-9 is nine hours ahead of UTC.
  return offsetHours === 0 ? "Etc/GMT" : `Etc/GMT${offsetHours > 0 ? "-" : "+"}${Math.abs(offsetHours)}`;
}
