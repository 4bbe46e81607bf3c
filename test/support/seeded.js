import * as fc from 'fast-check'

const SEED = 20270107

export const holdsFor = (property, numRuns = 300) => fc.assert(property, { seed: SEED, numRuns })

/** Evenly spread between two numbers, where fast-check's doubles crowd around zero. */
export const between = (min, max) =>
  fc.noBias(fc.nat(1e9)).map((step) => min + (step / 1e9) * (max - min))

export const randomNumbers = (count, min, max, seed = SEED) =>
  fc.sample(between(min, max), { seed, numRuns: count })
