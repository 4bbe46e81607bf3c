export const M_PER_FT = 0.3048
const M_PER_NM = 1852
export const MPS_PER_KN = M_PER_NM / 3600
export const M2_PER_HA = 10000
const M_PER_MI = 1609.344
const L_PER_GAL = 3.785411784
const HA_PER_AC = 0.40468564224

/** For each quantity, the size of each display unit in the stored unit. */
const SIZES = {
  flow: { lpm: 1, gpm: L_PER_GAL },
  rate: { lpha: 1, gpa: L_PER_GAL / HA_PER_AC },
  volume: { l: 1, gal: L_PER_GAL },
  length: { m: 1, ft: M_PER_FT },
  area: { ha: 1, ac: HA_PER_AC },
  height: { ft: 1 },
  climb: { fpm: 1 },
  speed: { kn: 1, mph: M_PER_MI / M_PER_NM, kmh: 1000 / M_PER_NM },
  distance: { km: 1000, nm: M_PER_NM, mi: M_PER_MI },
}

const SYSTEMS = {
  metric: { flow: 'lpm', rate: 'lpha', volume: 'l', length: 'm', area: 'ha', distance: 'km' },
  imperial: { flow: 'gpm', rate: 'gpa', volume: 'gal', length: 'ft', area: 'ac', distance: 'mi' },
}

export const unitChoices = (quantity) => Object.keys(SIZES[quantity])

/** The `{ id, size }` of the unit that the settings choose for each quantity. */
export function displayUnits({ units, speedUnit, distanceUnit }) {
  const system = SYSTEMS[units]
  const chosen = {
    ...system,
    height: 'ft',
    climb: 'fpm',
    speed: speedUnit,
    distance: distanceUnit ?? system.distance,
  }
  return Object.fromEntries(
    Object.entries(chosen).map(([quantity, id]) => [quantity, { id, size: SIZES[quantity][id] }])
  )
}
