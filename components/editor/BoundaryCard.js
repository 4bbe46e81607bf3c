import { useTranslation } from 'react-i18next'
import { fieldAreaHa } from '../../flight/jobRules.js'
import { describeError } from '../../localization/describeError.js'
import { useFormat } from '../../stores/hooks.js'
import Button from '../Button.js'
import Card from '../Card.js'
import Hint from '../Hint.js'
import Text from '../Text.js'

export default function BoundaryCard({ form, read, plan }) {
  const { t } = useTranslation('editor')
  const format = useFormat()
  const { value: boundary, error } = read.boundary
  const count = form.fields.boundary.length
  const areaHa = boundary && fieldAreaHa(boundary)
  // One or two corners are a boundary in the making until the pilot tries to save.
  const showError = error && (form.checked || error.code !== 'boundaryFew')
  return (
    <Card title={t('boundary')}>
      {boundary && (
        <Text testID='field-totals' variant='strong'>
          {[
            format.amount('area', areaHa),
            read.rate.value && format.amount('volume', areaHa * read.rate.value),
            plan && t('swaths', { count: plan.order.length }),
          ]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      )}
      <Hint
        error={showError && describeError(error)}
        text={count ? t('corners', { count }) : t('boundaryHint')}
      />
      {count > 0 && (
        <Button
          icon='trash'
          title={t('clearBoundary')}
          onPress={() => form.set({ boundary: [] })}
        />
      )}
    </Card>
  )
}
