import { wrap360 } from './angles.js'
import * as figures from './figures.js'
import { declinationAt } from './magnetic.js'
import { displayUnits } from './units.js'

const { asChosen, compact, compass, DASH, fixed, threeFigures, timeOfDay } = figures

const PRECISION = {
  flow: threeFigures,
  rate: threeFigures,
  volume: (value) => (value === 0 ? '0' : compact(value, 2)),
  area: (value) => fixed(value, Math.abs(value) < 9.995 ? 2 : 1),
  length: (value) => compact(value, 1),
  distance: (value) => compact(value, value < 0.995 ? 2 : 1),
  speed: fixed,
  height: fixed,
  climb: (value) => fixed(Math.round(value / 50) * 50),
}

/** The one place where stored values become text in the pilot's units. */
export function createFormatter(settings, t, clock) {
  const units = displayUnits(settings)
  const magnetic = settings.headings === 'magnetic'
  const names = t('units:names', { returnObjects: true })
  const north = magnetic ? names.magnetic : names.true
  const declination = (place) => (magnetic ? declinationAt(place, clock.wallMs()) : 0)
  const isSameDay = (a, b) => a.toDateString() === b.toDateString()

  const format = {
    north,
    unitId: (quantity) => units[quantity].id,
    unit: (quantity) => names[units[quantity].id],
    toShown: (quantity, value) => (value ?? NaN) / units[quantity].size,
    toStored: (quantity, shown) => shown * units[quantity].size,
    figure: (quantity, value) => PRECISION[quantity](format.toShown(quantity, value)),
    /** A measured value with its unit: "20.4 ha". */
    amount: (quantity, value) =>
      Number.isFinite(value) ? `${format.figure(quantity, value)} ${format.unit(quantity)}` : DASH,
    /** A value that someone chose, with its unit: "30 L/ha". */
    chosen: (quantity, value) =>
      `${asChosen(format.toShown(quantity, value))} ${format.unit(quantity)}`,

    /** A true direction at a place, as degrees from the north that the pilot has chosen. */
    fromTrue: (trueDeg, place) => wrap360(trueDeg - declination(place)),
    toTrue: (shownDeg, place) => wrap360(shownDeg + declination(place)),
    direction: (trueDeg, place) =>
      Number.isFinite(trueDeg) ? compass(format.fromTrue(trueDeg, place)) : DASH,
    /** Both directions of a strip's runway, "090 / 270", or null when they are unknown. */
    runway: (strip) =>
      strip.runwayHeadingDeg === null
        ? null
        : [0, 180]
            .map((turn) => format.direction(strip.runwayHeadingDeg + turn, strip))
            .join(' / '),

    durationParts: (seconds) =>
      Number.isFinite(seconds)
        ? figures.durationParts(seconds).map(([figure, unit]) => [figure, names[unit]])
        : [[DASH, '']],
    duration: (seconds) =>
      format
        .durationParts(seconds)
        .map((part) => part.join(''))
        .join(' '),
    /** "Today 14:32", "Yesterday 09:10", "4 Jan 16:00" or "4 Jan 2025 16:00". */
    moment(iso) {
      const then = new Date(iso)
      const today = new Date(clock.wallMs())
      const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1)
      const time = timeOfDay(+then)
      if (isSameDay(then, today)) return t('units:today', { time })
      if (isSameDay(then, yesterday)) return t('units:yesterday', { time })
      const year = then.getFullYear()
      const month = t('units:months', { returnObjects: true })[then.getMonth()]
      const key = year === today.getFullYear() ? 'units:thisYear' : 'units:otherYear'
      return t(key, { day: then.getDate(), month, year, time })
    },
  }
  return format
}
