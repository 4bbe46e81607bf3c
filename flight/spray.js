// A change of spray shorter than this neither ends a pass nor restarts settling.
const FLICKER_MS = 1000
// A rate controller needs this long after the boom opens or shuts.
const SETTLE_MS = 3000

/**
 * Follows the spray switch. `on` is the switch as it is, and `steadyOn` is the switch with its
 * flickers taken out. `passOver` is true when spray has been off for longer than a flicker.
 */
export function followSpray(before, { sprayOn: on, rxMs }) {
  if (!before) return { on, sinceMs: rxMs, steadyOn: on, steadySinceMs: rxMs, passOver: false }
  const lasted = rxMs - before.sinceMs >= FLICKER_MS
  const steadyOn = lasted ? before.on : before.steadyOn
  return {
    on,
    sinceMs: on === before.on ? before.sinceMs : rxMs,
    steadyOn,
    steadySinceMs: steadyOn === before.steadyOn ? before.steadySinceMs : before.sinceMs,
    passOver: lasted && !before.on,
  }
}

export const hasSettled = (spray, rxMs) =>
  spray.on === spray.steadyOn && rxMs - spray.steadySinceMs >= SETTLE_MS
