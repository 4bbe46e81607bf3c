import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useApp, useFormat, useSelect } from '../../stores/hooks.js'
import { liveFix } from '../../stores/live.js'
import { fixed } from '../../utils/figures.js'
import useAddStripHere from '../strips/useAddStripHere.js'
import SnapshotList from './SnapshotList.js'

/**
 * What Fly's buttons do. Those that need a job are left out when none is in flight. `setOpen` opens
 * one of 'panel', 'shift', 'load' and 'simulator', or none.
 */
export default function useFlyActions(dialog, setOpen) {
  const { t } = useTranslation('fly')
  const navigation = useNavigation()
  const app = useApp()
  const format = useFormat()
  const addStripHere = useAddStripHere()
  const jobId = useSelect('flight', ({ job }) => job?.id)
  const isSimulating = useSelect('connection', ({ source }) => source === 'sim')
  const toggle = (name) => () => setOpen((open) => (open === name ? null : name))
  const visit = (screen, params) => () => navigation.navigate(screen, params)
  const chooseStrip = visit('Strips', { choosing: true })
  const openConnection = visit('Connection')
  const openLoad = () => setOpen('load')

  function refill() {
    const { usualLoadL } = app.settings.getState()
    if (usualLoadL === null) return openLoad()
    app.hopper.refill(usualLoadL)
    setOpen((open) => (open === 'load' ? null : open))
    app.notices.show({
      text: t('panel:load.refilledTo', { amount: format.amount('volume', usualLoadL) }),
      actions: [
        { title: t('panel:load.part'), run: openLoad },
        { title: t('common:undo'), run: app.hopper.undoRefill },
      ],
    })
  }

  function goToStrip() {
    setOpen(null)
    if (app.destination.goHome()) return
    if (app.strips.getState().strips.length) return chooseStrip()
    dialog.open({
      title: t('strips:empty'),
      text: t('strips:emptyHint'),
      actions: [
        liveFix(app.live.getState()) && {
          kind: 'primary',
          icon: 'locate',
          title: t('strips:addHere'),
          run: addStripHere,
        },
        { icon: 'add', title: t('strips:addOnMap'), run: visit('StripEditor') },
      ],
    })
  }

  function snapshot() {
    const { swathIndex, lat } = app.snapshots.take()
    app.notices.show({
      text: t(lat === null ? 'snapshots.takenBlind' : 'snapshots.taken', {
        swath: fixed(swathIndex),
      }),
    })
  }

  function openSnapshots() {
    setOpen(null)
    dialog.open({ title: t('snapshots.title'), content: <SnapshotList onResumed={dialog.close} /> })
  }

  function endFlight() {
    const run = () => {
      app.destination.stop()
      app.flight.end()
      navigation.popToTop()
    }
    dialog.confirm({
      title: t('end.question'),
      text: t('end.text'),
      action: { title: t('end.title'), run },
    })
  }

  const openMenu = () =>
    dialog.open({
      title: app.flight.getState().job?.name ?? t('noJob'),
      actions: [
        jobId && { icon: 'bookmarks', title: t('snapshots.title'), run: openSnapshots },
        { icon: 'list', title: t('jobs:title'), run: navigation.popToTop },
        { icon: 'flag', title: t('strips:title'), run: visit('Strips') },
        { icon: 'wifi', title: t('connection:title'), run: openConnection },
        jobId && { icon: 'create', title: t('editor:edit'), run: visit('JobEditor', { jobId }) },
        { icon: 'terminal', title: t('diagnostics:title'), run: visit('Diagnostics') },
        { icon: 'settings', title: t('settings:title'), run: visit('Settings') },
        jobId && { kind: 'danger', icon: 'stop', title: t('end.title'), run: endFlight },
      ],
    })

  return {
    ...{
      refill,
      openLoad,
      goToStrip,
      chooseStrip,
      openConnection,
      openMenu,
      back: navigation.goBack,
    },
    ...(isSimulating && { toggleSimulator: toggle('simulator') }),
    ...(jobId && {
      snapshot,
      openSnapshots,
      toggleShift: toggle('shift'),
      openReport: visit('Report', { jobId }),
    }),
  }
}
