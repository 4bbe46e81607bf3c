import { useTranslation } from 'react-i18next'
import LiveReadout from './LiveReadout.js'

export default function Flow(cell) {
  const { t } = useTranslation('panel')
  return (
    <LiveReadout
      testID='flow'
      label={t('flow')}
      quantity='flow'
      select={({ sample }) => sample?.flowLpm}
      {...cell}
    />
  )
}
