import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { SAMPLE_MS } from '../../link/timing.js'
import { useApp, useFormat, useLive, useSelect } from '../../stores/hooks.js'
import { fixed } from '../../utils/figures.js'
import Button from '../Button.js'
import Card from '../Card.js'
import Icon from '../Icon.js'
import Text from '../Text.js'

const ICONS = { ble: 'bluetooth', wifi: 'wifi', sim: 'airplane' }
const QUALITY_MS = 10000

/** The share of the expected samples that came lately, in steps of 5 %. */
function samplesPct({ trend, sample, lost }) {
  if (!sample || lost) return 0
  const recent = trend.filter(({ rxMs }) => sample.rxMs - rxMs <= QUALITY_MS)
  const spanMs = Math.min(QUALITY_MS, sample.rxMs - trend[0].rxMs)
  return Math.min(100, Math.round((recent.length / (spanMs / SAMPLE_MS + 1)) * 20) * 5)
}

const strength = (rssi) => (rssi > -65 ? 'strong' : rssi > -80 ? 'fair' : 'weak')

export default function UnitRow({ unit, canForget }) {
  const { t } = useTranslation('connection')
  const { connection, units } = useApp()
  const format = useFormat()
  const link = useSelect('connection', (state) => (state.unit?.id === unit.id ? state : null))
  const { known, found } = useSelect('units', (state) => ({
    known: state.known[unit.id],
    found: state.found[unit.id],
  }))
  const percent = useLive((live) => link && samplesPct(live))
  const answerMs = link?.answerMs ?? found?.answerMs
  const isSimulator = unit.transport === 'sim'
  const context = isSimulator ? 'sim' : undefined

  const quality = [
    Number.isFinite(answerMs) && t('answered', { ms: fixed(answerMs) }),
    link && t('samples', { percent }),
  ].filter(Boolean)
  const lines = [
    Number.isFinite(found?.rssi) &&
      t(`signal.${strength(found.rssi)}`, { rssi: fixed(found.rssi) }),
    !isSimulator && quality.length > 0 && t('quality', { quality: quality.join(', ') }),
    (known || !isSimulator) && t('firmware', { version: known?.firmware ?? t('notReported') }),
    isSimulator
      ? !link && t('simulatorHint')
      : link?.phase !== 'live' &&
        (known ? t('lastSeen', { when: format.moment(known.lastSeen) }) : t('neverSeen')),
  ]

  return (
    <Card testID='unit' className='flex-row flex-wrap items-center justify-end'>
      <Icon name={ICONS[unit.transport]} />
      <View className='min-w-32 flex-1'>
        <Text variant='heading'>{unit.name}</Text>
        <Text variant='caption'>{lines.filter(Boolean).join('\n')}</Text>
      </View>
      <View className='flex-row gap-2'>
        {canForget && !link && (
          <Button
            icon='trash'
            label={t('forget', { name: unit.name })}
            onPress={() => units.forget(unit.id)}
          />
        )}
        {link ? (
          <Button title={t('disconnect', { context })} onPress={connection.disconnect} />
        ) : (
          <Button
            kind={isSimulator ? 'simulator' : 'primary'}
            title={t('connect', { context })}
            onPress={() => connection.connect(unit)}
          />
        )}
      </View>
    </Card>
  )
}
