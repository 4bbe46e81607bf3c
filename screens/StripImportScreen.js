import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, View } from 'react-native'
import Button from '../components/Button.js'
import EmptyState from '../components/EmptyState.js'
import Page, { COLUMN } from '../components/Page.js'
import Progress from '../components/Progress.js'
import Screen from '../components/Screen.js'
import Segmented from '../components/Segmented.js'
import { runwayAndElevation } from '../components/strips/wayText.js'
import Text from '../components/Text.js'
import { describeSkip } from '../formats/readStrips.js'
import { useApp, useFormat, useSelect } from '../stores/hooks.js'
import { positionText } from '../utils/coordinates.js'

const GROUPS = ['fresh', 'repeats', 'skipped']

function Preview({ fileName, preview }) {
  const { t } = useTranslation('strips')
  const format = useFormat()
  const [group, setGroup] = useState(GROUPS.find((name) => preview[name].length))
  const describeStrip = (strip) => ({
    where: strip.name,
    why: `${positionText(strip)}\n${runwayAndElevation(t, format, strip)}`,
  })
  const header = (
    <View className='gap-2'>
      <Text variant='heading'>{fileName}</Text>
      <Segmented
        label={t('import.title')}
        options={GROUPS}
        titleOf={(name) => t(`import.group.${name}`, { count: preview[name].length })}
        value={group}
        onChange={setGroup}
      />
      <Text variant='caption'>{t(`import.about.${group}`)}</Text>
    </View>
  )
  return (
    <FlatList
      {...COLUMN}
      data={preview[group]}
      windowSize={5}
      ListHeaderComponent={header}
      renderItem={({ item }) => {
        const { where, why } = item.error ? describeSkip(item) : describeStrip(item)
        return (
          <View className='rounded-xl bg-zinc-700/60 px-3.5 py-2'>
            <Text variant='strong'>{where}</Text>
            <Text variant='caption'>{why}</Text>
          </View>
        )
      }}
    />
  )
}

export default function StripImportScreen({ navigation }) {
  const { t } = useTranslation('strips', { keyPrefix: 'import' })
  const { notices, stripImport } = useApp()
  const { fileName, share, preview, refusal } = useSelect('stripImport', (state) => state)
  const count = preview?.fresh.length

  function accept() {
    navigation.goBack()
    stripImport.accept().then(() => notices.show({ text: t('added', { count }) }))
  }

  const footer = preview && (
    <Button
      className='flex-1'
      kind='primary'
      title={t('add', { count })}
      disabled={!count}
      onPress={accept}
    />
  )
  return (
    <Screen title={t('title')} footer={footer}>
      {preview ? (
        <Preview fileName={fileName} preview={preview} />
      ) : (
        <Page>
          {refusal ? (
            <EmptyState icon='alert-circle' title={t('refused')} text={refusal}>
              <Button title={t('another')} onPress={() => stripImport.choose()} />
            </EmptyState>
          ) : (
            fileName !== null && <Progress label={t('reading', { fileName })} share={share} />
          )}
        </Page>
      )}
    </Screen>
  )
}
