import partition from 'lodash/partition.js'
import { repeatFinder } from '../flight/stripRules.js'
import { describeRefusal, readStrips } from '../formats/readStrips.js'
import { mapBatches } from '../utils/slices.js'
import { storeOf } from './store.js'

const IDLE = { fileName: null, share: 0, preview: null, refusal: null }

/** An import from the choice of its file to its preview. Nothing is saved until `accept`. */
export function createStripImport({ services, strips, clock }) {
  const store = storeOf(IDLE)
  let latest = null

  async function preview(file, show) {
    const read = await readStrips(file, {
      nowMs: clock.wallMs(),
      onProgress: (share) => show({ share }),
    })
    const isRepeat = repeatFinder(strips.everyStrip())
    const sorted = await mapBatches(read.strips, 200, (batch) => partition(batch, isRepeat))
    const [repeats, fresh] = [0, 1].map((side) => sorted.flatMap((batch) => batch[side]))
    return { fresh, repeats, skipped: read.skipped }
  }

  /** Asks for a file, and calls `onChosen` unless the pilot cancels. */
  async function choose(onChosen = () => {}) {
    const show = (state) => latest === show && store.setState(state)
    const begin = (fileName) => {
      latest = show
      show({ ...IDLE, fileName })
      onChosen()
    }
    try {
      const file = await services.files.pick()
      if (!file) return
      begin(file.name)
      show({ preview: await preview(file, show) })
    } catch (error) {
      if (latest !== show) begin(null)
      show({ refusal: describeRefusal(error) })
    }
  }

  return Object.assign(store, {
    choose,
    accept() {
      const { fresh } = store.getState().preview
      store.setState(IDLE)
      return strips.addAll(fresh)
    },
  })
}
