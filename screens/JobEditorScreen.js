import { useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useShallow } from 'zustand/react/shallow'
import Button from '../components/Button.js'
import BoundaryCard from '../components/editor/BoundaryCard.js'
import FormErrors from '../components/editor/FormErrors.js'
import { jobFields, readJobFields } from '../components/editor/jobForm.js'
import JobMap from '../components/editor/JobMap.js'
import LineCard from '../components/editor/LineCard.js'
import MapForm from '../components/editor/MapForm.js'
import SprayCard from '../components/editor/SprayCard.js'
import { useViewpoint } from '../components/map/viewpoint.js'
import Screen from '../components/Screen.js'
import useDialog from '../components/useDialog.js'
import useForm from '../components/useForm.js'
import useSize from '../components/useSize.js'
import { movesLines } from '../flight/jobRules.js'
import { planJob } from '../flight/plan.js'
import { useApp, useFormat } from '../stores/hooks.js'

export default function JobEditorScreen({ navigation, route }) {
  const { t } = useTranslation('editor')
  const { jobs, flight } = useApp()
  const format = useFormat()
  const dialog = useDialog()
  const viewpoint = useViewpoint('frame')
  const [before] = useState(() => jobs.find(route.params?.jobId))
  const form = useForm(() => jobFields(format, before), dialog)
  const read = useMemo(
    () => readJobFields(form.fields, format, before),
    [form.fields, format, before]
  )
  const lines = useShallow((same) => same)(read.lines)
  const plan = useMemo(() => lines && planJob(lines), [lines])
  const scroller = useRef(null)
  const [lineCard, onLineCardLayout] = useSize()

  function showFirstError() {
    const anyOf = (...names) => names.some((name) => read[name].error)
    if (anyOf('name', 'rate', 'width', 'count')) scroller.current.scrollTo({ y: 0 })
    else if (anyOf('a', 'b', 'line')) scroller.current.scrollTo({ y: lineCard.y })
    else scroller.current.scrollToEnd()
  }

  function save(then) {
    form.check()
    if (!read.job) return showFirstError()
    const run = () => form.leave(() => then(jobs.save(read.job)))
    const isFlown = before && jobs.getState().progress[before.id]
    if (!isFlown || !movesLines(before, read.job)) return run()
    dialog.confirm({
      title: t('move.question'),
      text: t('move.text'),
      action: { title: t('move.confirm'), run },
    })
  }

  function fly(job) {
    flight.fly(job)
    navigation.popTo('Fly')
  }

  const footer = (
    <>
      {form.checked && !read.job && <FormErrors />}
      <Button
        className='flex-1'
        kind='primary'
        title={t('common:save')}
        onPress={() => save(() => navigation.goBack())}
      />
      {before?.status !== 'complete' && (
        <Button
          className='flex-1'
          icon='airplane'
          title={t('jobs:fly')}
          onPress={() => save(fly)}
        />
      )}
    </>
  )

  return (
    <Screen title={t(before ? 'edit' : 'create')} footer={footer}>
      <MapForm scrollRef={scroller} map={<JobMap {...{ viewpoint, form, read, plan }} />}>
        <SprayCard {...{ form, read }} />
        <LineCard {...{ viewpoint, form, read }} onLayout={onLineCardLayout} />
        <BoundaryCard {...{ form, read, plan }} />
      </MapForm>
      {dialog.element}
    </Screen>
  )
}
