import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useLive, useSelect } from '../../stores/hooks.js'
import { DASH } from '../../utils/figures.js'
import CrossTrack from './CrossTrack.js'
import LiveReadout from './LiveReadout.js'
import LoadLeft from './LoadLeft.js'
import Readout from './Readout.js'
import Swath from './Swath.js'
import useLastPass from './useLastPass.js'

/** The smaller figures, in as many columns as there are `widths`. */
export default function Details({ widths, size, withTargetRate, onOpenLoad }) {
  const { t } = useTranslation('panel')
  const lastPass = useLastPass()
  const incomplete = useLive(({ progress }) => progress?.incomplete)
  const targetRateLph = useSelect('flight', ({ job }) => job?.targetRateLph)
  const cell = (place) => ({ size, width: widths[place % widths.length] })
  const later = withTargetRate ? 4 : 3
  return (
    <View className='shrink flex-row flex-wrap gap-y-2'>
      <CrossTrack {...cell(0)} />
      <Swath {...cell(1)} />
      <LiveReadout
        testID='area'
        label={t('area')}
        caption={incomplete ? t('incomplete') : null}
        quantity='area'
        select={({ progress }) => progress?.appliedAreaHa}
        {...cell(2)}
      />
      {withTargetRate && (
        <LiveReadout
          testID='target-rate'
          label={t('targetRate')}
          quantity='rate'
          select={() => targetRateLph}
          {...cell(3)}
        />
      )}
      <LiveReadout
        testID='applied-rate'
        label={t('appliedRate')}
        quantity='rate'
        select={({ reading }) => reading?.appliedRateLph}
        {...cell(later)}
      />
      <LoadLeft onPress={onOpenLoad} {...cell(later + 1)} />
      <Readout
        testID='last-pass'
        label={t('lastPass')}
        figure={DASH}
        unit={lastPass && t('units:percent')}
        {...lastPass}
        {...cell(later + 2)}
      />
    </View>
  )
}
