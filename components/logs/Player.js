import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { useFormat } from '../../stores/hooks.js'
import { timeOfDay } from '../../utils/figures.js'
import Button from '../Button.js'
import Segmented from '../Segmented.js'
import Slider from '../Slider.js'
import Text from '../Text.js'
import ReplayMap from './ReplayMap.js'
import usePlayhead from './usePlayhead.js'

const SPEEDS = [1, 4, 16, 64]

export default function Player({ log }) {
  const { t } = useTranslation('logs')
  const format = useFormat()
  const { width, height } = useWindowDimensions()
  const playhead = usePlayhead(log.samples.length)
  const sample = log.samples[playhead.index]
  const timeMs = Date.parse(sample.t)
  const wide = width > height
  const figures = [
    format.amount('speed', sample.speedKn),
    format.amount('height', sample.altFt),
    format.direction(sample.headingDeg, sample) + format.north,
    format.amount('flow', sample.flowLpm),
  ]
  return (
    <View className={`flex-1 ${wide ? 'flex-row' : ''}`}>
      <ReplayMap log={log} index={playhead.index} />
      <View className={`bg-panel ${wide ? 'w-80' : ''}`}>
        <ScrollView contentContainerStyle={{ padding: 12, gap: 4 }}>
          <Text testID='replay-figures' variant='heading'>
            {figures.join(' · ')}
          </Text>
          <Text testID='replay-time' variant='caption'>
            {t(sample.sprayOn ? 'placeSpraying' : 'place', {
              time: timeOfDay(timeMs, true),
              elapsed: format.duration((timeMs - Date.parse(log.startedAt)) / 1000),
              duration: format.duration(Math.floor(log.durationS)),
            })}
          </Text>
          <Slider
            label={t('scrubber')}
            min={0}
            max={Math.max(1, playhead.last)}
            value={playhead.index}
            onChange={(index) => playhead.seek(Math.min(index, playhead.last))}
          />
          <View className='flex-row items-center gap-2'>
            <Button
              kind='primary'
              icon={playhead.playing ? 'pause' : 'play'}
              label={t(playhead.playing ? 'pause' : 'play')}
              onPress={playhead.toggle}
            />
            <View className='flex-1'>
              <Segmented
                label={t('speed')}
                options={SPEEDS}
                titleOf={(speed) => t('times', { speed })}
                value={playhead.speed}
                onChange={playhead.setSpeed}
              />
            </View>
          </View>
        </ScrollView>
      </View>
    </View>
  )
}
