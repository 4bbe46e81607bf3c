import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useApp } from '../../stores/hooks.js'
import useSize from '../useSize.js'
import FixAge from './FixAge.js'
import WayFigures from './WayFigures.js'

function StripFigures({ strip }) {
  const [{ width }, onLayout] = useSize()
  return (
    <View className='min-h-24 gap-1.5 pb-1' onLayout={onLayout}>
      <FixAge />
      {width > 0 && <WayFigures kind='strip' place={strip} width={width} />}
    </View>
  )
}

export function useGoToStrip() {
  const navigation = useNavigation()
  const { destination } = useApp()
  return (strip) => {
    destination.goTo('strip', strip.id)
    navigation.navigate('Fly', undefined, { pop: true })
  }
}

/** Gives the function that shows a strip's figures, and what can be done with it. */
export default function useStripMenu(dialog) {
  const { t } = useTranslation('strips')
  const navigation = useNavigation()
  const { strips } = useApp()
  const goToStrip = useGoToStrip()

  const confirmDelete = (strip) =>
    dialog.confirm({
      title: t('deleteQuestion', { name: strip.name }),
      text: t('deleteText'),
      action: { title: t('common:delete'), run: () => strips.remove(strip.id) },
    })

  return (strip) =>
    dialog.open({
      title: strip.name,
      content: <StripFigures strip={strip} />,
      actions: [
        { kind: 'primary', icon: 'navigate', title: t('goThere'), run: () => goToStrip(strip) },
        strips.getState().home?.id === strip.id
          ? { icon: 'home-outline', title: t('clearHome'), run: strips.clearHome }
          : { icon: 'home', title: t('makeHome'), run: () => strips.makeHome(strip) },
        {
          icon: 'create',
          title: t('common:edit'),
          run: () => navigation.navigate('StripEditor', { strip }),
        },
        { icon: 'trash', title: t('common:delete'), run: () => confirmDelete(strip) },
      ],
    })
}
