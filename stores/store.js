import { createStore } from 'zustand/vanilla'

/** A zustand store. Each module adds its actions to one, beside `getState` and `subscribe`. */
export const storeOf = (state) => createStore(() => state)

/** Calls `listener(now, before)` whenever one field of a store changes. */
export const watch = (store, field, listener) =>
  store.subscribe((now, before) => {
    if (now[field] !== before[field]) listener(now[field], before[field])
  })
