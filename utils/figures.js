// Numbers as text. Whatever is not a finite number is a dash, and nothing is ever "−0".
export const DASH = '–'
const MINUS = '−'

const orDash =
  (write) =>
  (value, ...rest) =>
    Number.isFinite(value) ? write(value, ...rest) : DASH

const twoDigits = (value) => String(value).padStart(2, '0')

export const fixed = orDash((value, decimals = 0) => {
  const text = Math.abs(value).toFixed(decimals)
  return value < 0 && Number(text) ? MINUS + text : text
})

export const signed = orDash((value, decimals = 0) => {
  const text = fixed(value, decimals)
  return Number(text) > 0 ? `+${text}` : text
})

export const deviation = (percent) => (percent >= 999.5 ? '>999' : signed(percent))

/** Three significant figures or more: 0.309, 41.6, 222, 4445. */
export const threeFigures = orDash((value) => {
  const size = Number(Math.abs(value).toPrecision(3))
  return size < 0.0005
    ? '0'
    : fixed(value, Math.max(0, Math.min(4, 2 - Math.floor(Math.log10(size)))))
})

/** Fewer decimals as a value grows, down to none from 100: 7.41, 20.4, 167. */
export const compact = orDash((value, mostDecimals) => {
  const size = Number(Math.abs(value).toPrecision(3))
  return fixed(value, Math.min(mostDecimals, size < 10 ? 2 : size < 100 ? 1 : 0))
})

/** A value that someone chose, without the zeros that they would not have typed: 30, 12.5, 3.21. */
export const asChosen = orDash((value) => {
  const text = Math.abs(value) < 1 ? threeFigures(value) : fixed(value, 2)
  return text.includes('.') ? text.replace(/\.?0+$/, '') : text
})

/** 000 to 359 */
export const compass = orDash((degrees) =>
  String(((Math.round(degrees) % 360) + 360) % 360).padStart(3, '0')
)

/** A duration as `[figure, unit]` pairs: 42 s, 2 m 42 s or 1 h 05 m. */
export function durationParts(seconds) {
  const whole = Math.round(seconds)
  if (whole < 60) return [[String(whole), 'second']]
  const [count, units] =
    whole < 3600 ? [whole, ['minute', 'second']] : [Math.round(whole / 60), ['hour', 'minute']]
  return [
    [String(Math.floor(count / 60)), units[0]],
    [twoDigits(count % 60), units[1]],
  ]
}

/** The device's time of day, as 14:35 or 14:35:07. */
export const timeOfDay = orDash((timeMs, withSeconds = false) => {
  const time = new Date(timeMs)
  const parts = [time.getHours(), time.getMinutes(), ...(withSeconds ? [time.getSeconds()] : [])]
  return parts.map(twoDigits).join(':')
})
