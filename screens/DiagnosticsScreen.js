import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, View } from 'react-native'
import Button from '../components/Button.js'
import EmptyState from '../components/EmptyState.js'
import Hint from '../components/Hint.js'
import { COLUMN } from '../components/Page.js'
import Screen from '../components/Screen.js'
import Segmented from '../components/Segmented.js'
import Text from '../components/Text.js'
import useExport from '../components/useExport.js'
import { LEVELS } from '../link/protocol.js'
import { useApp, useInView } from '../stores/hooks.js'
import { timeOfDay } from '../utils/figures.js'

const TONES = { info: 'caption', warn: 'caution', error: 'faultText' }

const Message = memo(function Message({ message: { t: time, level, code, text } }) {
  return (
    <View testID='message' className='rounded-lg bg-panel px-3 py-2'>
      <View className='flex-row flex-wrap items-baseline gap-x-2'>
        <Text variant='caption'>{timeOfDay(Date.parse(time), true)}</Text>
        <Text variant='tag' tone={TONES[level]} className='shrink'>
          {level.toUpperCase()} · {code}
        </Text>
      </View>
      <Text selectable>{text}</Text>
    </View>
  )
})

export default function DiagnosticsScreen() {
  const { t } = useTranslation('diagnostics')
  const { diagnostics } = useApp()
  const { messages } = useInView('diagnostics', (state) => state)
  const [level, setLevel] = useState('all')
  // Pausing holds this view still. The buffer goes on filling behind it.
  const [held, setHeld] = useState(null)
  const exporter = useExport()

  const shown = (held ?? messages).filter((message) => level === 'all' || message.level === level)
  const waiting = held && messages.filter(({ id }) => id > (held.at(-1)?.id ?? 0)).length

  function clear() {
    diagnostics.clear()
    setHeld(held && [])
  }

  const footer = exporter.progress ?? (
    <>
      <Button
        className='grow'
        title={t(held ? 'resume' : 'pause')}
        onPress={() => setHeld(held ? null : messages)}
      />
      <Button className='grow' title={t('clear')} onPress={clear} />
      <Button
        className='grow'
        icon='share-outline'
        title={t('export')}
        onPress={() => exporter.run(diagnostics.toZip)}
      />
    </>
  )

  return (
    <Screen title={t('title')} footer={footer}>
      <View className='w-full max-w-3xl gap-1 self-center px-3 pt-3'>
        <View className='rounded-lg border border-control'>
          <Segmented
            label={t('filter')}
            options={['all', ...LEVELS]}
            titleOf={(name) => t(`levels.${name}`)}
            value={level}
            onChange={setLevel}
          />
        </View>
        <Hint text={held && t('paused', { count: waiting })} />
      </View>
      <FlatList
        {...COLUMN}
        data={shown.reverse()}
        windowSize={5}
        ListEmptyComponent={
          <EmptyState icon='terminal-outline' title={t('empty')} text={t('emptyHint')} />
        }
        renderItem={({ item }) => <Message message={item} />}
      />
    </Screen>
  )
}
