import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../components/Button.js'
import Card from '../components/Card.js'
import EditorMap from '../components/editor/EditorMap.js'
import FormErrors from '../components/editor/FormErrors.js'
import MapForm from '../components/editor/MapForm.js'
import Field from '../components/Field.js'
import { useViewpoint } from '../components/map/viewpoint.js'
import PositionFields from '../components/PositionFields.js'
import Screen from '../components/Screen.js'
import { freeName, readStripFields, stripFields } from '../components/strips/stripForm.js'
import StripMark from '../components/strips/StripMark.js'
import SwitchRow from '../components/SwitchRow.js'
import useDialog from '../components/useDialog.js'
import useForm from '../components/useForm.js'
import { useApp, useFormat } from '../stores/hooks.js'
import { positionFields } from '../utils/coordinates.js'

export default function StripEditorScreen({ route }) {
  const { strip: before, asHome = false } = route.params ?? {}
  const { t } = useTranslation('strips')
  const { strips } = useApp()
  const format = useFormat()
  const dialog = useDialog()
  const viewpoint = useViewpoint('frame')
  const isHome = (strip) => Boolean(strip?.id) && strip.id === strips.getState().home?.id
  const form = useForm(
    () => ({
      ...stripFields(format, before),
      name:
        before?.name ??
        freeName(strips.getState().strips, (number) => t('offeredName', { number })),
      isHome: asHome || isHome(before),
    }),
    dialog
  )
  const read = readStripFields(form.fields, format, before)
  const shown = read.position.value && {
    ...read.position.value,
    runwayHeadingDeg: read.heading.value ?? null,
  }

  function save() {
    form.check()
    if (!read.strip) return
    const strip = strips.save(read.strip)
    if (form.fields.isHome) strips.makeHome(strip)
    else if (isHome(strip)) strips.clearHome()
    form.leave()
  }

  function typePosition(position) {
    form.set({ position })
    viewpoint.frame()
  }

  const map = (
    <EditorMap
      viewpoint={viewpoint}
      places={shown ? [shown] : []}
      hint={t('tapHint')}
      onTap={(position) => form.set({ position: positionFields(position) })}
      marks={(camera) =>
        shown && <StripMark way camera={camera} strip={shown} isHome={form.fields.isHome} />
      }
    />
  )
  const footer = (
    <>
      {form.checked && !read.strip && <FormErrors />}
      <Button className='flex-1' kind='primary' title={t('common:save')} onPress={save} />
    </>
  )

  return (
    <Screen title={t(before?.id ? 'edit' : 'add')} simulated={before?.simulated} footer={footer}>
      <MapForm map={map}>
        <Card>
          <Field label={t('name')} {...form.input('name', read.name)} />
          <SwitchRow
            label={t('isHome')}
            hint={t('isHomeHint')}
            value={form.fields.isHome}
            onChange={(value) => form.set({ isHome: value })}
          />
          <PositionFields
            value={form.fields.position}
            onChange={typePosition}
            checked={form.checked}
          />
          <View className='flex-row gap-2'>
            <Field
              className='flex-1'
              label={t('heading')}
              unit={format.north}
              placeholder={t('unknown')}
              keyboardType='number-pad'
              {...form.input('heading', read.heading)}
            />
            <Field
              className='flex-1'
              label={t('elevation')}
              unit={format.unit('height')}
              placeholder={t('unknown')}
              keyboardType='numbers-and-punctuation'
              {...form.input('elevation', read.elevation)}
            />
          </View>
          <Field
            label={t('note')}
            placeholder={t('notePlaceholder')}
            multiline
            {...form.input('note')}
          />
        </Card>
      </MapForm>
      {dialog.element}
    </Screen>
  )
}
