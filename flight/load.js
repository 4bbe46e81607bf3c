import { deviationFrom } from './flow.js'

export const LOAD_LITRES = { min: 1, max: 10000 }

/** What is left of a load, the area that it covers, and whether it would last another pass. */
export function loadLeft(load, plan, lastPass) {
  const litres = Math.max(0, load.litres - load.meteredLitres)
  return {
    litres,
    atMost: load.incomplete,
    coversHa: plan ? litres / plan.targetRateLph : null,
    short: litres === 0 || litres < (lastPass?.litres ?? 0),
  }
}

/** Why a load cannot check the meter, or null when it can. */
export function whyNoMeterCheck(load) {
  if (!load.endedAt) return 'inUse'
  if (load.incomplete) return 'incomplete'
  return load.meteredLitres > 0 ? null : 'unused'
}

/** The meter's error against the litres really used, and the factor that corrects its readings. */
export const checkMeter = ({ meteredLitres, actualLitres }) => ({
  errorPct: deviationFrom(actualLitres, meteredLitres),
  factor: actualLitres / meteredLitres,
})
