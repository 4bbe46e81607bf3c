import { getTimes } from 'suncalc'

const SUNSET_MARGIN_MS = 15 * 60000

/** `{ kind: 'sunset' | 'dark', sunsetMs? }` when the light is short at a place and time, or null. */
export function daylightWarning({ lat, lon }, timeMs) {
  const { sunrise, sunset, alwaysDown } = getTimes(new Date(timeMs), lat, lon)
  if (alwaysDown || (sunrise && timeMs < sunrise) || (sunset && timeMs > sunset)) {
    return { kind: 'dark' }
  }
  return sunset && sunset - timeMs <= SUNSET_MARGIN_MS
    ? { kind: 'sunset', sunsetMs: +sunset }
    : null
}
