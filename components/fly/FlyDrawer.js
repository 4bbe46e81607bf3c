import { useTranslation } from 'react-i18next'
import { useApp } from '../../stores/hooks.js'
import Drawer from '../Drawer.js'
import LoadControls from './LoadControls.js'
import ShiftControls from './ShiftControls.js'

/** Controls that open over the map only, so that the readouts, banners and rail stay in use. */
export default function FlyDrawer({ name, actions, onClose }) {
  const { t } = useTranslation()
  const { simulator } = useApp().services
  const [title, Content] = {
    shift: ['fly:shift.title', ShiftControls],
    load: ['panel:load.title', LoadControls],
    simulator: ['fly:controls', simulator?.Controls],
  }[name]
  return (
    <Drawer className='w-full max-w-sm border border-control' title={t(title)} onClose={onClose}>
      <Content actions={actions} />
    </Drawer>
  )
}
