import range from 'lodash/range.js'
import { LOAD_LITRES } from '../flight/load.js'
import { useFormat } from '../stores/hooks.js'
import SettingRow from './SettingRow.js'
import Stepper from './Stepper.js'

const STEPS = { l: 50, gal: 10 }
const OFFERED = { l: 1000, gal: 300 }

/** Where the stepper starts for a pilot who has set no usual load. */
export const offeredLoadL = (format) => format.toStored('volume', OFFERED[format.unitId('volume')])

export default function LoadStepper({ label, hint, litres, onChange }) {
  const format = useFormat()
  const stepL = format.toStored('volume', STEPS[format.unitId('volume')])
  return (
    <SettingRow label={label} hint={hint}>
      <Stepper
        label={label}
        steps={range(stepL, LOAD_LITRES.max + 1, stepL)}
        value={litres ?? offeredLoadL(format)}
        text={format.amount('volume', litres)}
        onChange={onChange}
      />
    </SettingRow>
  )
}
