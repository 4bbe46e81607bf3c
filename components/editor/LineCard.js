import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'
import { describeError } from '../../localization/describeError.js'
import { useApp, useFormat } from '../../stores/hooks.js'
import { liveFix } from '../../stores/live.js'
import { positionFields } from '../../utils/coordinates.js'
import Button from '../Button.js'
import Card from '../Card.js'
import Hint from '../Hint.js'
import PositionFields from '../PositionFields.js'
import useWhyNoFix from '../useWhyNoFix.js'

export default function LineCard({ viewpoint, form, read, onLayout }) {
  const { t } = useTranslation('editor')
  const { live } = useApp()
  const format = useFormat()
  const whyNoFix = useWhyNoFix()

  function setPoint(name, fields) {
    form.set({ [name]: fields })
    viewpoint.frame()
  }

  return (
    <Card title={t('line')} onLayout={onLayout}>
      <Hint
        error={describeError(read.line.error)}
        text={
          read.line.value
            ? t('lineLength', { length: format.amount('length', read.line.value) })
            : t('lineHint')
        }
      />
      {['a', 'b'].map((name) => (
        <Fragment key={name}>
          <PositionFields
            name={t(`point.${name}`)}
            value={form.fields[name]}
            checked={form.checked}
            onChange={(fields) => setPoint(name, fields)}
          />
          <Button
            icon='airplane'
            title={t('fromAircraft', { point: t(`point.${name}`) })}
            disabled={Boolean(whyNoFix)}
            onPress={() => setPoint(name, positionFields(liveFix(live.getState())))}
          />
        </Fragment>
      ))}
      <Hint text={whyNoFix && t('fromAircraftOff', { why: whyNoFix })} />
      <Button
        icon='swap-vertical'
        title={t('swap')}
        onPress={() => form.set({ a: form.fields.b, b: form.fields.a })}
      />
    </Card>
  )
}
