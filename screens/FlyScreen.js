import { useCallback, useState } from 'react'
import { KeyboardAvoidingView, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import FlyDrawer from '../components/fly/FlyDrawer.js'
import SidewaysPhone from '../components/fly/SidewaysPhone.js'
import Tablet from '../components/fly/Tablet.js'
import UprightPhone from '../components/fly/UprightPhone.js'
import useFlyActions from '../components/fly/useFlyActions.js'
import { useViewpoint } from '../components/map/viewpoint.js'
import { StaleContext } from '../components/panel/Readout.js'
import StayAwake from '../components/StayAwake.js'
import useStripMenu from '../components/strips/useStripMenu.js'
import useDialog from '../components/useDialog.js'
import { useSelect } from '../stores/hooks.js'

const TABLET_SHORT_SIDE = 600

export default function FlyScreen() {
  const window = useWindowDimensions()
  const { top, bottom, left, right } = useSafeAreaInsets()
  const dialog = useDialog()
  const viewpoint = useViewpoint('follow')
  const [open, setOpen] = useState(null)
  const actions = useFlyActions(dialog, setOpen)
  const onStripTap = useStripMenu(dialog)
  const isLost = useSelect('connection', ({ phase }) => phase === 'lost')
  const hasTarget = useSelect('destination', ({ target }) => target !== null)
  const onExpand = useCallback((expanded) => setOpen(expanded ? 'panel' : null), [])

  const canOpen = { load: true, shift: actions.toggleShift, simulator: actions.toggleSimulator }
  const drawer = canOpen[open] && (
    <FlyDrawer name={open} actions={actions} onClose={() => setOpen(null)} />
  )
  const Phone = window.width > window.height ? SidewaysPhone : UprightPhone
  const Layout = Math.min(window.width, window.height) >= TABLET_SHORT_SIDE ? Tablet : Phone

  return (
    <KeyboardAvoidingView behavior='padding' style={{ flex: 1 }}>
      <View
        className='flex-1 bg-black'
        style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
      >
        <StaleContext value={isLost}>
          <Layout
            width={window.width - left - right}
            height={window.height - top - bottom}
            map={{ viewpoint, drawer, onStripTap }}
            panel={{ expanded: open === 'panel', onExpand }}
            {...{ actions, hasTarget }}
          />
        </StaleContext>
      </View>
      {dialog.element}
      <StayAwake />
    </KeyboardAvoidingView>
  )
}
