import { useIsFocused } from '@react-navigation/native'
import { useEffect, useReducer, useState } from 'react'

/** Runs `load`, which must be memoised, when the screen comes into view and when `version` changes. */
export default function useLoaded(load, version) {
  const isFocused = useIsFocused()
  const [state, setState] = useState({})
  const [tries, reload] = useReducer((count) => count + 1, 0)

  useEffect(() => {
    if (!isFocused) return
    let wanted = true
    load().then(
      (data) => wanted && setState({ data }),
      (error) => wanted && setState({ error })
    )
    return () => {
      wanted = false
    }
  }, [load, version, tries, isFocused])

  return { ...state, reload }
}
