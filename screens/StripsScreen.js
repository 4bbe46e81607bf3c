import { useDeferredValue, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../components/Button.js'
import EmptyState from '../components/EmptyState.js'
import Hint from '../components/Hint.js'
import Screen from '../components/Screen.js'
import SearchBox from '../components/SearchBox.js'
import StripList from '../components/strips/StripList.js'
import useAddStripHere from '../components/strips/useAddStripHere.js'
import useStripMenu, { useGoToStrip } from '../components/strips/useStripMenu.js'
import useDialog from '../components/useDialog.js'
import useExport from '../components/useExport.js'
import useWhyNoFix from '../components/useWhyNoFix.js'
import { stripsCsv, stripsGpx } from '../formats/writeStrips.js'
import { useApp, useSelect } from '../stores/hooks.js'

export default function StripsScreen({ navigation, route }) {
  const choosing = route.params?.choosing
  const { t } = useTranslation('strips')
  const { stripImport } = useApp()
  const { strips, home } = useSelect('strips', (state) => state)
  const [query, setQuery] = useState('')
  const settledQuery = useDeferredValue(query)
  const dialog = useDialog()
  const exporter = useExport()
  const whyNoFix = useWhyNoFix()
  const addHere = useAddStripHere()
  const openStrip = useStripMenu(dialog)
  const goToStrip = useGoToStrip()

  const exportAs = (title, write) =>
    strips.length > 0 && {
      icon: 'share-outline',
      title,
      run: () => exporter.run((onProgress) => write(strips, onProgress)),
    }
  const importFile = () => stripImport.choose(() => navigation.navigate('StripImport'))
  const openMenu = () =>
    dialog.open({
      title: t('files'),
      text: t('filesHint'),
      actions: [
        { icon: 'download-outline', title: t('import.start'), run: importFile },
        exportAs(t('exportCsv'), stripsCsv),
        exportAs(t('exportGpx'), stripsGpx),
      ],
    })

  const footer = exporter.progress ?? (
    <>
      {whyNoFix && (
        <View className='w-full'>
          <Hint text={t('addHereOff', { why: whyNoFix })} />
        </View>
      )}
      <Button
        className='grow'
        kind='primary'
        icon='locate'
        title={t('addHere')}
        disabled={Boolean(whyNoFix)}
        onPress={addHere}
      />
      <Button
        className='grow'
        title={t('addOnMap')}
        onPress={() => navigation.navigate('StripEditor')}
      />
      <Button icon='ellipsis-horizontal' label={t('files')} onPress={openMenu} />
    </>
  )

  return (
    <Screen title={t(choosing ? 'choose' : 'title')} footer={footer}>
      {strips.length ? (
        <>
          <SearchBox label={t('search')} value={query} onChangeText={setQuery} />
          <StripList
            strips={strips}
            home={home}
            query={settledQuery}
            onPress={choosing ? goToStrip : openStrip}
          />
        </>
      ) : (
        <EmptyState icon='flag-outline' title={t('empty')} text={t('emptyHint')} />
      )}
      {dialog.element}
    </Screen>
  )
}
