const OPENING_S = 0.3
const CLOSING_S = 0.1
const LEAK_SHARE = 0.08

function wantedFlow({ sprayOn, boom, flowErrorPct }, targetLpm) {
  if (!sprayOn) return boom === 'leaking' ? targetLpm * LEAK_SHARE : 0
  return boom === 'blocked' ? 0 : targetLpm * (1 + flowErrorPct / 100)
}

/** The flow after `seconds` more of the controller chasing the unit's last `target`. */
export function nextFlow(flowLpm, controls, targetLpm, seconds) {
  const { sprayOn, boom, heldFlowLpm } = controls
  if (sprayOn && boom !== 'blocked' && heldFlowLpm !== null) return heldFlowLpm
  const wanted = wantedFlow(controls, targetLpm)
  const left = (flowLpm - wanted) * Math.exp(-seconds / (wanted ? OPENING_S : CLOSING_S))
  return Math.abs(left) < 0.01 ? wanted : wanted + left
}
