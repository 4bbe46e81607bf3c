import { useFormat, useLive } from '../../stores/hooks.js'
import Readout from './Readout.js'

/** A readout of one `quantity` from the live store. It draws again only when its text changes. */
export default function LiveReadout({ quantity, select, ...readout }) {
  const format = useFormat()
  const figure = useLive((live) => format.figure(quantity, select(live)))
  return <Readout figure={figure} unit={format.unit(quantity)} {...readout} />
}
