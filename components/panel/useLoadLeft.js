import { loadLeft } from '../../flight/load.js'
import { useFormat, useInView, useSelect } from '../../stores/hooks.js'

/** What is left in the hopper, as text in the pilot's units, or null with no load set. */
export default function useLoadLeft() {
  const format = useFormat()
  const { plan, lastPass } = useSelect('flight', (flight) => ({
    plan: flight.plan,
    lastPass: flight.lastPass,
  }))
  return useInView('hopper', ({ load }) => {
    if (!load) return null
    const { litres, coversHa, atMost, short } = loadLeft(load, plan, lastPass)
    return {
      figure: format.figure('volume', litres),
      unit: format.unit('volume'),
      area: coversHa === null ? null : format.amount('area', coversHa),
      context: atMost ? 'atMost' : undefined,
      short,
    }
  })
}
