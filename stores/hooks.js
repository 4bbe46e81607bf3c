import { useIsFocused } from '@react-navigation/native'
import { createContext, useContext, useSyncExternalStore } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

/** Holds the stores themselves, so its value never changes. */
export const AppContext = createContext(null)

export const useApp = () => useContext(AppContext)

/** Selects from the store of that name. A selector may return a new flat object or array. */
export const useSelect = (name, selector) => useStore(useApp()[name], useShallow(selector))

const never = () => () => {}

/** The same, for a store that changes with each sample: a screen out of view does not follow it. */
export function useInView(name, selector) {
  const store = useApp()[name]
  const select = useShallow(selector)
  return useSyncExternalStore(useIsFocused() ? store.subscribe : never, () =>
    select(store.getState())
  )
}

export const useLive = (selector) => useInView('live', selector)

export const useFormat = () => useStore(useApp().format)
