import { useEffect, useState } from 'react'
import { useApp } from '../../stores/hooks.js'

const FRAME_MS = 200

/** A place among `count` samples that are a second apart, and the controls that move it. */
export default function usePlayhead(count) {
  const { clock } = useApp()
  const last = count - 1
  // It opens at the end, where the whole flight's coverage is on view.
  const [place, setPlace] = useState(last)
  const [wantsPlay, setWantsPlay] = useState(false)
  const [speed, setSpeed] = useState(4)
  const playing = wantsPlay && place < last

  useEffect(() => {
    if (!playing) return
    let frameMs = clock.now()
    let timer = clock.setTimeout(function advance() {
      const seconds = ((clock.now() - frameMs) / 1000) * speed
      frameMs = clock.now()
      setPlace((before) => Math.min(last, before + seconds))
      timer = clock.setTimeout(advance, FRAME_MS)
    }, FRAME_MS)
    return () => clock.clearTimeout(timer)
  }, [clock, playing, speed, last])

  return {
    ...{ playing, speed, setSpeed, last, index: Math.floor(place) },
    seek(index) {
      setWantsPlay(playing)
      setPlace(index)
    },
    toggle() {
      if (place >= last) setPlace(0)
      setWantsPlay(!playing)
    },
  }
}
