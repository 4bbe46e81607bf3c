import clamp from 'lodash/clamp.js'

/** The share of a gauge or chart that the tolerance band fills. */
export const BAND_SHARE = 1 / 3

/** Where a deviation lies on that scale, from −1 to 1. */
export const onScale = (deviationPct, tolerancePct) =>
  clamp((deviationPct / tolerancePct) * BAND_SHARE, -1, 1)
