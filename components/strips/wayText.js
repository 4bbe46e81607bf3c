import { DASH, fixed } from '../../utils/figures.js'

/** "23° R", or "Ahead" when there is no turn to make. */
export function turnText(t, turnDeg) {
  if (!Number.isFinite(turnDeg)) return DASH
  const degrees = fixed(Math.abs(turnDeg))
  return degrees === '0'
    ? t('strips:way.ahead')
    : t(turnDeg < 0 ? 'strips:way.left' : 'strips:way.right', { degrees })
}

/** "057°T · 2m 42s" */
export const bearingAndTime = (t, format, way, fix) =>
  way.arrived
    ? t('strips:way.arrived.strip')
    : `${format.direction(way.bearingDeg, fix)}${format.north} · ${format.duration(way.secondsToGo)}`

/** "090 / 270°T · 859 ft" */
export function runwayAndElevation(t, format, strip) {
  const runway = format.runway(strip)
  if (!runway && strip.elevationFt === null) return t('strips:bothUnknown')
  return [
    runway ? runway + format.north : t('strips:runwayUnknown'),
    strip.elevationFt === null
      ? t('strips:elevationUnknown')
      : format.amount('height', strip.elevationFt),
  ].join(' · ')
}
