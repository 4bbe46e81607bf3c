import { storeOf } from './store.js'

const BRIEF_MS = 4000
const WITH_ACTIONS_MS = 10000

/** One passing message at a time: `{ text, actions?: [{ title, run }], stays? }`. */
export function createNotices({ clock }) {
  const store = storeOf({ notice: null, saveFault: null })
  let timer

  function dismiss() {
    clock.clearTimeout(timer)
    store.setState({ notice: null })
  }

  function show(notice) {
    clock.clearTimeout(timer)
    store.setState({ notice })
    if (!notice.stays)
      timer = clock.setTimeout(dismiss, notice.actions ? WITH_ACTIONS_MS : BRIEF_MS)
  }

  return Object.assign(store, { show, dismiss })
}
