import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { PATTERNS } from '../../flight/patterns.js'
import { useFormat } from '../../stores/hooks.js'
import Card from '../Card.js'
import Field from '../Field.js'
import Hint from '../Hint.js'
import Segmented from '../Segmented.js'
import { needsCount } from './jobForm.js'

export default function SprayCard({ form, read }) {
  const { t } = useTranslation('editor')
  const format = useFormat()
  const number = (name) => ({
    label: t(name),
    keyboardType: 'decimal-pad',
    ...form.input(name, read[name]),
  })
  return (
    <Card>
      <Field label={t('name')} {...form.input('name', read.name)} />
      <View className='flex-row gap-2'>
        <Field className='flex-1' unit={format.unit('rate')} {...number('rate')} />
        <Field className='flex-1' unit={format.unit('length')} {...number('width')} />
      </View>
      <View className='gap-1'>
        <Segmented
          label={t('pattern')}
          options={PATTERNS}
          titleOf={(pattern) => t(`patterns.${pattern}`)}
          value={form.fields.pattern}
          onChange={(pattern) => form.set({ pattern })}
        />
        <Hint text={t(`patternHint.${form.fields.pattern}`)} />
      </View>
      {needsCount(form.fields) && <Field {...number('count')} />}
    </Card>
  )
}
