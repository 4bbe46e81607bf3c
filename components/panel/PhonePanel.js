import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, ScrollView, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Button from '../Button.js'
import Altitude from './Altitude.js'
import { columns } from './columns.js'
import Details from './Details.js'
import Deviation from './Deviation.js'
import Flow from './Flow.js'
import Gauge from './Gauge.js'
import Heading from './Heading.js'
import HeadingTape from './HeadingTape.js'
import Speed from './Speed.js'
import Target from './Target.js'
import Trend from './Trend.js'

const SWIPE = 16
// Narrower than this, the widest figures leave no room for their units beside them.
const INLINE_UNITS = 372

/** Two rows, and the rest beneath them when it is `expanded`. */
export default function PhonePanel({ width, expanded, onExpand, actions }) {
  const { t } = useTranslation('panel')
  const stacked = width < INLINE_UNITS
  const padding = stacked ? 8 : 10
  const inner = width - 2 * padding
  const widths = columns(inner, stacked ? [88, 112, 98] : [122, 126, 108])
  const cell = (column) => ({ size: stacked ? 36 : 40, stacked, width: widths[column] })
  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetY([-SWIPE, SWIPE])
        .onEnd(({ translationY, velocityY }) => onExpand((translationY || velocityY) < 0)),
    [onExpand]
  )

  return (
    <View testID='panel' className='shrink rounded-t-2xl bg-panel' style={{ width }}>
      <GestureDetector gesture={swipe}>
        <View
          collapsable={false}
          className='gap-2 pb-1.5 pt-5'
          style={{ paddingHorizontal: padding }}
        >
          <View testID='panel-row' className='flex-row'>
            <Flow {...cell(0)} />
            <Target {...cell(1)} />
            <Deviation {...cell(2)} />
          </View>
          <View testID='panel-row' className='flex-row'>
            <Speed {...cell(0)} />
            <Altitude {...cell(1)} />
            <Heading {...cell(2)} />
          </View>
          <Pressable
            role='button'
            aria-label={t(expanded ? 'collapse' : 'expand')}
            aria-expanded={expanded}
            onPress={() => onExpand(!expanded)}
            className='absolute left-0 right-0 top-0 h-14 items-center pt-1.5 active:opacity-60'
          >
            <View className='h-[5px] w-11 rounded-full bg-line' />
          </Pressable>
        </View>
      </GestureDetector>
      {expanded && (
        <ScrollView
          contentContainerStyle={{ paddingHorizontal: padding, paddingBottom: 10, gap: 8 }}
        >
          <HeadingTape width={inner} />
          <Gauge width={inner} />
          <Trend width={inner} height={56} />
          <Details
            widths={stacked ? columns(inner, [106, 112, 84]) : widths}
            size={28}
            onOpenLoad={actions.openLoad}
          />
          <View className='flex-row gap-2'>
            <Button
              className='flex-1'
              icon='water'
              title={t('load.refilled')}
              onPress={actions.refill}
            />
            <Button
              className='flex-1'
              icon='document-text'
              title={t('report')}
              disabled={!actions.openReport}
              onPress={actions.openReport}
            />
          </View>
        </ScrollView>
      )}
    </View>
  )
}
