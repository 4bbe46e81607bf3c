import times from 'lodash/times.js'

/** For each pattern, which of `count` neighbouring swaths is flown at a given turn. */
const PLACE_AT = {
  backforth: (turn) => turn,
  racetrack: (turn, count) => Math.floor(turn / 2) + (turn % 2) * Math.ceil(count / 2),
  squeeze: (turn, count) => (turn % 2 ? count - Math.ceil(turn / 2) : turn / 2),
}

export const PATTERNS = Object.keys(PLACE_AT)

export const patternOrder = (pattern, count) =>
  times(count, (turn) => PLACE_AT[pattern](turn, count))
