export const RAD = Math.PI / 180

/** 0 ≤ result < 360 */
export const wrap360 = (deg) => (deg >= 0 && deg < 360 ? deg + 0 : ((deg % 360) + 360) % 360)

/** −180 ≤ result < 180: the short way round, and the range of a longitude. */
export const wrap180 = (deg) => (deg >= -180 && deg < 180 ? deg : wrap360(deg + 180) - 180)
