import { getWallClock } from '@/utils/timeZones';

/** One zone without daylight saving time for each whole-hour offset from UTC−11 to UTC+12. */
const TIME_ZONES = `
  Pacific/Pago_Pago Pacific/Honolulu Pacific/Gambier Pacific/Pitcairn America/Phoenix America/Regina
  America/Panama America/Barbados America/Montevideo America/Noronha Atlantic/Cape_Verde Atlantic/Reykjavik
  Africa/Lagos Africa/Johannesburg Africa/Nairobi Asia/Dubai Asia/Karachi Asia/Dhaka
  Asia/Bangkok Asia/Singapore Asia/Tokyo Australia/Brisbane Pacific/Noumea Pacific/Tarawa
`
  .trim()
  .split(/\s+/);

/** Returns a zone where it is between 10:00 and 11:00, so that the salon is open whenever the tests run. */
export function findMidMorningTimeZone(): string {
  return TIME_ZONES.find((zone) => getWallClock(Date.now(), zone).time.startsWith('10'))!;
}
