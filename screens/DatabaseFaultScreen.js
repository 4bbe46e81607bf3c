import { useTranslation } from 'react-i18next'
import Button from '../components/Button.js'
import EmptyState from '../components/EmptyState.js'
import Page from '../components/Page.js'
import Text from '../components/Text.js'
import { NewerDatabaseError } from '../storage/migrate.js'

export default function DatabaseFaultScreen({ error, onRetry }) {
  const { t } = useTranslation()
  const kind = error instanceof NewerDatabaseError ? 'newer' : 'failed'
  return (
    <Page>
      <EmptyState
        icon='alert-circle'
        title={t(`database.${kind}`)}
        text={t(`database.${kind}Text`)}
      >
        <Button kind='primary' title={t('tryAgain')} onPress={onRetry} />
        <Text selectable variant='caption' tone='line' className='text-center'>
          {error.message}
        </Text>
      </EmptyState>
    </Page>
  )
}
