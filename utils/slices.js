const SLICE_MS = 12

/**
 * Long work shares one thread with the flight. It awaits the function that this returns between
 * its steps, which lets samples and drawing through whenever a slice of time is used up.
 */
export function createPacer(onProgress = () => {}) {
  let sliceStart = performance.now()
  return async (shareDone) => {
    if (performance.now() - sliceStart < SLICE_MS) return
    onProgress(shareDone)
    await new Promise((resolve) => setTimeout(resolve, 0))
    sliceStart = performance.now()
  }
}

/** Maps `items` a batch at a time, and gives each batch's result. */
export async function mapBatches(items, size, mapBatch, onProgress) {
  const pace = createPacer(onProgress)
  const results = []
  for (let at = 0; at < items.length; at += size) {
    results.push(mapBatch(items.slice(at, at + size)))
    await pace(at / items.length)
  }
  return results
}
