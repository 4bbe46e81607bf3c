import { useCallback, useState } from 'react'

/** A view's `{ x, y, width, height }` and the `onLayout` that keeps it. */
export default function useSize() {
  const [size, setSize] = useState({ x: 0, y: 0, width: 0, height: 0 })
  const onLayout = useCallback(({ nativeEvent: { layout } }) => {
    // A browser lays a screen that is out of view out at no width.
    if (layout.width) setSize(layout)
  }, [])
  return [size, onLayout]
}
