import deburr from 'lodash/deburr.js'
import sortBy from 'lodash/sortBy.js'
import { chordsFrom } from '../utils/ellipsoid.js'
import { stepLengthM } from '../utils/nearby.js'

export const STRIP_LIMITS = {
  nameLength: 40,
  elevationFt: { min: -1500, max: 20000 },
  // A typed 360 is stored as 0.
  runwayHeadingDeg: { min: 0, max: 360 },
}
const SAME_PLACE_M = 50

const fold = (text) => deburr(text).toLowerCase()

/** Strips in order of name, each with the text that a search looks through. */
export const indexStrips = (strips) =>
  sortBy(
    strips.map((strip) => ({ strip, text: fold(`${strip.name}\n${strip.note}`) })),
    'text'
  )

/** The strips whose name or note holds every word of `query`, in order of name. */
export function searchStrips(index, query) {
  const words = fold(query).split(/\s+/)
  return index
    .filter(({ text }) => words.every((word) => text.includes(word)))
    .map(({ strip }) => strip)
}

/** The `count` strips nearest to a position, nearest first. */
export function nearestStrips(strips, position, count) {
  const chords = Float64Array.from(strips, chordsFrom(position))
  const farthest = chords.slice().sort()[Math.min(count, strips.length) - 1]
  const near = []
  chords.forEach((chord, index) => chord <= farthest && near.push(index))
  return near
    .sort((a, b) => chords[a] - chords[b])
    .slice(0, count)
    .map((index) => strips[index])
}

/**
 * A test that is true of a strip with the name and place of one in `known`, or of one that it was
 * asked about before.
 */
export function repeatFinder(known) {
  const byName = new Map()
  const namesakes = ({ name }) => {
    const key = name.toLowerCase()
    if (!byName.has(key)) byName.set(key, [])
    return byName.get(key)
  }
  for (const strip of known) namesakes(strip).push(strip)
  return (strip) => {
    const others = namesakes(strip)
    const isClose = (other) =>
      Math.abs(other.lat - strip.lat) < 0.001 && stepLengthM(other, strip) < SAME_PLACE_M
    if (others.some(isClose)) return true
    others.push(strip)
    return false
  }
}
