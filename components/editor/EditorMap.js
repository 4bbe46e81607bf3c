import maxBy from 'lodash/maxBy.js'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { useApp } from '../../stores/hooks.js'
import { positionFields, readPositionFields } from '../../utils/coordinates.js'
import Button from '../Button.js'
import MapView from '../map/MapView.js'
import PositionFields from '../PositionFields.js'
import Sheet from '../Sheet.js'
import Text from '../Text.js'
import touch from '../touch.js'

function GoToSheet({ onGo, onClose }) {
  const { t } = useTranslation('map')
  const [fields, setFields] = useState(positionFields(null))
  const [checked, setChecked] = useState(false)
  function go() {
    const { value } = readPositionFields(fields)
    setChecked(true)
    if (!value) return
    onGo(value)
    onClose()
  }
  return (
    <Sheet title={t('goTo')} onClose={onClose}>
      <PositionFields value={fields} onChange={setFields} checked={checked} />
      <Button kind='primary' title={t('go')} onPress={go} />
    </Sheet>
  )
}

/** The likeliest place to start: the aircraft, the latest job, or a strip. */
function knownPlace({ live, jobs, strips }) {
  const job = maxBy(jobs.getState().jobs, 'updatedAt')
  const { home, strips: offered } = strips.getState()
  return live.getState().lastFix ?? (job && { lat: job.aLat, lon: job.aLon }) ?? home ?? offered[0]
}

/** A map to tap points on. It frames `places`, and holds still once it is tapped. */
export default function EditorMap({ viewpoint, places, hint, onTap, ...map }) {
  const { t } = useTranslation('map')
  const app = useApp()
  const [start] = useState(() => knownPlace(app))
  const [asking, setAsking] = useState(false)
  const framed = places.length ? places : [start].filter(Boolean)
  const isNowhere = useStore(viewpoint, ({ mode }) => mode === 'frame') && !framed.length

  function tap(position) {
    viewpoint.hold()
    onTap(position)
  }

  return (
    <MapView viewpoint={viewpoint} places={framed} onTap={tap} {...map}>
      <View className='flex-row items-start justify-between gap-2' style={touch.childrenOnly}>
        <View className='shrink rounded-lg bg-black/75 px-2.5 py-1.5' style={touch.none}>
          <Text variant='caption' tone='white' maxFontSizeMultiplier={1.2}>
            {isNowhere ? t('nowhere') : hint}
          </Text>
        </View>
        <Button kind='overlay' icon='search' label={t('goTo')} onPress={() => setAsking(true)} />
      </View>
      {asking && <GoToSheet onGo={viewpoint.goTo} onClose={() => setAsking(false)} />}
    </MapView>
  )
}
