import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import Button from './Button.js'
import EmptyState from './EmptyState.js'
import palette from './palette.json'

/** The loading and error states of `useLoaded`, and `children(data)` once there is some. */
export default function Loaded({ from: { data, error, reload }, children }) {
  const { t } = useTranslation()
  if (data) return children(data)
  if (!error) {
    return (
      <ActivityIndicator
        aria-label={t('loading')}
        size='large'
        color={palette.white}
        style={{ flex: 1 }}
      />
    )
  }
  return (
    <EmptyState
      icon='alert-circle'
      title={t('notLoaded')}
      text={t('readFailed', { cause: error.message })}
    >
      <Button title={t('tryAgain')} onPress={reload} />
    </EmptyState>
  )
}
