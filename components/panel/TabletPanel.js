import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import RailButton from '../RailButton.js'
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

const CARD = 'gap-2 rounded-xl bg-panel px-3 py-2.5'
const PADDING = 24
const GAP = 8
const REPORT_WIDTH = 88
const SIDE_BY_SIDE = 840
const INLINE_UNITS = 540

/** Everything at once. */
export default function TabletPanel({ width, actions }) {
  const { t } = useTranslation('panel')
  const sideBySide = width >= SIDE_BY_SIDE
  const cards = sideBySide ? columns(width - GAP, [44, 56]) : [width, width]
  const [flightWidth, flowWidth] = cards.map((card) => card - PADDING)
  const stacked = flowWidth < INLINE_UNITS
  const cells = (inner, shares) =>
    columns(inner, shares).map((column) => ({ size: stacked ? 56 : 62, stacked, width: column }))
  const [speed, altitude, heading] = cells(flightWidth, [32, 40, 28])
  const [flow, target, deviation] = cells(flowWidth, stacked ? [33, 33, 34] : [35, 35, 30])
  const [gaugeWidth, trendWidth] = columns(flowWidth - 2 * GAP, [1, 1])
  const detailShares = sideBySide ? [16, 10, 14, 16, 16, 16, 12] : [1, 1, 1, 1]

  return (
    <View testID='panel' className='gap-2 py-2' style={{ width }}>
      <View className={`gap-2 ${sideBySide ? 'flex-row' : 'flex-col-reverse'}`}>
        <View className={`justify-between ${CARD}`}>
          <View className='flex-row'>
            <Speed {...speed} />
            <Altitude {...altitude} />
            <Heading {...heading} />
          </View>
          <HeadingTape width={flightWidth} />
        </View>
        <View className={`grow justify-between ${CARD}`}>
          <View className='flex-row'>
            <Flow {...flow} />
            <Target {...target} />
            <Deviation {...deviation} />
          </View>
          <View className='flex-row items-center justify-between'>
            <Gauge width={gaugeWidth} />
            <Trend width={trendWidth} height={stacked ? 40 : 50} />
          </View>
        </View>
      </View>
      <View className='flex-row items-center justify-between rounded-xl bg-panel py-2 pl-3'>
        <Details
          withTargetRate
          widths={columns(width - PADDING - REPORT_WIDTH, detailShares)}
          size={32}
          onOpenLoad={actions.openLoad}
        />
        <View className='h-14' style={{ width: REPORT_WIDTH }}>
          <RailButton icon='document-text' title={t('report')} onPress={actions.openReport} />
        </View>
      </View>
    </View>
  )
}
