/** Returns the IANA time zone in which `date` is between 12:00 and 13:00. */
export function getMiddayTimeZone(date) {
  // The sign of an Etc zone is the opposite of its UTC offset.
  const hoursBehindUtc = date.getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}
