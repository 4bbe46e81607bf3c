/** Waits for something that real sockets bring about, and gives it. */
export async function until(condition) {
  const deadlineMs = Date.now() + 10000
  for (;;) {
    const result = condition()
    if (result) return result
    if (Date.now() > deadlineMs) throw new Error(`Never true: ${condition}`)
    await new Promise((resolve) => setImmediate(resolve))
  }
}
