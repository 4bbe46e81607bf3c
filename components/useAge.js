import { useEffect, useReducer } from 'react'
import { useApp, useFormat } from '../stores/hooks.js'

/** The time since `sinceMs` as text that counts up, or null when `sinceMs` is. */
export default function useAge(sinceMs) {
  const { clock } = useApp()
  const format = useFormat()
  const [ticks, tick] = useReducer((count) => count + 1, 0)

  useEffect(() => {
    if (sinceMs === null) return
    const timer = clock.setTimeout(tick, 1000 - ((clock.now() - sinceMs) % 1000))
    return () => clock.clearTimeout(timer)
  }, [clock, sinceMs, ticks])

  return sinceMs === null ? null : format.duration(Math.floor((clock.now() - sinceMs) / 1000))
}
