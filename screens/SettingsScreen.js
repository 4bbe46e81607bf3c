import { useTranslation } from 'react-i18next'
import Card from '../components/Card.js'
import LoadStepper from '../components/LoadStepper.js'
import Page from '../components/Page.js'
import Screen from '../components/Screen.js'
import Segmented from '../components/Segmented.js'
import SettingRow from '../components/SettingRow.js'
import SliderRow from '../components/SliderRow.js'
import Stepper from '../components/Stepper.js'
import SwitchRow from '../components/SwitchRow.js'
import Text from '../components/Text.js'
import { useApp, useFormat, useSelect } from '../stores/hooks.js'
import { unitChoices } from '../utils/units.js'

const LED_STEPS = { m: [0.25, 0.5, 0.75, 1, 1.5, 2, 3, 4, 5], ft: [1, 2, 3, 4, 5, 6, 8, 10, 15] }

export default function SettingsScreen() {
  const { t } = useTranslation('settings')
  const { settings: store, services } = useApp()
  const settings = useSelect('settings', (state) => state)
  const format = useFormat()

  const control = (name) => ({
    label: t(name),
    value: settings[name],
    onChange: (value) => store.change({ [name]: value }),
  })
  const choice = (name, props) => (
    <SettingRow label={t(name)}>
      <Segmented
        titleOf={(option) => t([`choices.${option}`, `units:names.${option}`])}
        {...control(name)}
        {...props}
      />
    </SettingRow>
  )

  return (
    <Screen title={t('title')}>
      <Page>
        <Card title={t('sections.units')}>
          {choice('units', { options: ['metric', 'imperial'] })}
          {choice('speedUnit', { options: unitChoices('speed') })}
          {choice('distanceUnit', {
            options: unitChoices('distance'),
            value: format.unitId('distance'),
          })}
          {choice('headings', { options: ['true', 'magnetic'] })}
        </Card>
        <Card title={t('sections.flow')}>
          <SliderRow
            min={1}
            max={30}
            text={t('plusMinus', settings)}
            {...control('tolerancePct')}
          />
          <SwitchRow hint={t('alertSoundHint')} {...control('alertSound')} />
          <LoadStepper
            hint={t('usualLoadHint')}
            litres={settings.usualLoadL}
            {...control('usualLoadL')}
          />
        </Card>
        <Card title={t('sections.lightbar')}>
          <SliderRow
            min={1}
            max={10}
            text={String(settings.ledBrightness)}
            {...control('ledBrightness')}
          />
          <SettingRow label={t('ledMetersPerStep')} hint={t('ledStepHint')}>
            <Stepper
              steps={LED_STEPS[format.unitId('length')].map((step) =>
                format.toStored('length', step)
              )}
              text={format.chosen('length', settings.ledMetersPerStep)}
              {...control('ledMetersPerStep')}
            />
          </SettingRow>
        </Card>
        <Card title={t('sections.map')}>
          <SwitchRow
            hint={t(services.Imagery ? 'imageryHint' : 'noImagery')}
            {...control('imagery')}
          />
        </Card>
        <Text variant='caption' className='py-2 text-center'>
          {t('version', { version: services.version })}
        </Text>
      </Page>
    </Screen>
  )
}
