import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList } from 'react-native'
import { indexStrips, nearestStrips, searchStrips } from '../../flight/stripRules.js'
import { useLive } from '../../stores/hooks.js'
import { liveFix } from '../../stores/live.js'
import EmptyState from '../EmptyState.js'
import { COLUMN } from '../Page.js'
import Text from '../Text.js'
import StripRow from './StripRow.js'

const ROWS_AT_A_TIME = 20

/** Home, then the others by distance, or by name when there is no fix. */
export default function StripList({ strips, home, query, onPress }) {
  const { t } = useTranslation('strips')
  const fix = useLive((live) => liveFix(live) && live.slowFix)
  const [count, setCount] = useState(ROWS_AT_A_TIME)
  const index = useMemo(() => indexStrips(strips), [strips])
  const { hasHome, others } = useMemo(() => {
    const found = searchStrips(index, query)
    return { hasHome: found.includes(home), others: found.filter((strip) => strip !== home) }
  }, [index, query, home])

  const section = (heading, rows) => (rows.length ? [{ id: heading, heading }, ...rows] : [])
  const rows = [
    ...section('home', hasHome ? [home] : []),
    ...(fix
      ? section('nearest', nearestStrips(others, fix, count))
      : section('byName', others.slice(0, count))),
  ]

  return (
    <FlatList
      {...COLUMN}
      data={rows}
      windowSize={3}
      onEndReached={() => setCount(Math.min(count, others.length) + ROWS_AT_A_TIME)}
      onEndReachedThreshold={0.5}
      ListEmptyComponent={<EmptyState icon='search' title={t('noMatch')} text={t('noMatchHint')} />}
      renderItem={({ item }) =>
        item.heading ? (
          <Text variant='label' role='heading'>
            {t(`section.${item.heading}`)}
          </Text>
        ) : (
          <StripRow strip={item} fix={fix} isHome={item === home} onPress={onPress} />
        )
      }
    />
  )
}
