import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { exceeds } from '../../flight/flow.js'
import { useFormat, useSelect } from '../../stores/hooks.js'
import { DASH, fixed, signed } from '../../utils/figures.js'
import Text from '../Text.js'

/** The figures that a pass, a load and a job all have, with what is amiss in them. */
export default function Figures({ summary }) {
  const { t } = useTranslation('report')
  const format = useFormat()
  const tolerancePct = useSelect('settings', (settings) => settings.tolerancePct)
  const { deviationPct, inTolerancePct, dryAreaHa } = summary
  const percent = (figure) => (figure === DASH ? DASH : `${figure} ${t('units:percent')}`)
  const isOut = deviationPct !== null && exceeds(deviationPct, tolerancePct)
  const cells = [
    ['area', format.amount('area', summary.areaHa)],
    ['volume', format.amount('volume', summary.litres)],
    ['rate', format.amount('rate', summary.meanRateLph)],
    [
      isOut ? (deviationPct < 0 ? 'low' : 'high') : 'deviation',
      percent(signed(deviationPct, 1)),
      isOut ? 'faultText' : 'white',
    ],
    ['inTolerance', percent(fixed(inTolerancePct))],
    ['speed', format.amount('speed', summary.meanSpeedKn)],
  ]
  return (
    <>
      <View className='flex-row flex-wrap gap-y-2'>
        {cells.map(([label, text, tone]) => (
          <View key={label} className='w-1/3 pr-1 md:w-1/6'>
            <Text variant='caption' maxFontSizeMultiplier={1.2}>
              {t(`figure.${label}`)}
            </Text>
            <Text variant='heading' tone={tone} maxFontSizeMultiplier={1.2}>
              {text}
            </Text>
          </View>
        ))}
      </View>
      {dryAreaHa > 0 && (
        <Text variant='strong' tone='faultText'>
          {t('dry', {
            area: format.amount('area', dryAreaHa),
            count: summary.drySwaths.length,
            swaths: summary.drySwaths.map((swath) => fixed(swath)).join(', '),
          })}
        </Text>
      )}
      {summary.incomplete && (
        <Text variant='caption' tone='caution'>
          {t('incomplete')}
        </Text>
      )}
    </>
  )
}
