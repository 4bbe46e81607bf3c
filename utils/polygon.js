// Polygons are lists of `{ alongM, acrossM }` in a tangent plane, with no repeat of the first.

// Twice a triangle's area, in m², below which its corners count as being on one line.
const IN_LINE = 1e-3

function side(a, b, c) {
  const turn =
    (b.alongM - a.alongM) * (c.acrossM - a.acrossM) -
    (b.acrossM - a.acrossM) * (c.alongM - a.alongM)
  return Math.abs(turn) < IN_LINE ? 0 : Math.sign(turn)
}

function edge(from, to, index) {
  const [lowM, highM] = [Math.min(from.alongM, to.alongM), Math.max(from.alongM, to.alongM)]
  const [leftM, rightM] = [Math.min(from.acrossM, to.acrossM), Math.max(from.acrossM, to.acrossM)]
  return { from, to, index, lowM, highM, leftM, rightM }
}

const straddles = (line, other) =>
  side(line.from, line.to, other.from) * side(line.from, line.to, other.to) <= 0

/** Whether any two edges that are not neighbours cross or touch. */
export function crossesItself(corners) {
  const count = corners.length
  const edges = corners
    .map((from, index) => edge(from, corners[(index + 1) % count], index))
    .sort((a, b) => a.lowM - b.lowM)
  return edges.some((first, place) => {
    for (let next = place + 1; next < count && edges[next].lowM <= first.highM; next++) {
      const second = edges[next]
      const apart = Math.abs(first.index - second.index)
      if (apart === 1 || apart === count - 1) continue
      if (second.leftM > first.rightM || second.rightM < first.leftM) continue
      if (straddles(first, second) && straddles(second, first)) return true
    }
    return false
  })
}

export function polygonAreaM2(corners) {
  const twice = corners.reduce((sum, from, index) => {
    const to = corners[(index + 1) % corners.length]
    return sum + from.alongM * to.acrossM - to.alongM * from.acrossM
  }, 0)
  return Math.abs(twice) / 2
}
