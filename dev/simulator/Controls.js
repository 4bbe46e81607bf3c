import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import Button from '../../components/Button.js'
import Hint from '../../components/Hint.js'
import Segmented from '../../components/Segmented.js'
import SettingRow from '../../components/SettingRow.js'
import SliderRow from '../../components/SliderRow.js'
import SwitchRow from '../../components/SwitchRow.js'
import { FIX_QUALITIES, LEVELS } from '../../link/protocol.js'
import { useApp, useFormat, useSelect } from '../../stores/hooks.js'
import { compass, signed } from '../../utils/figures.js'
import HeldFlow from './HeldFlow.js'

const SKIP_M = 10000

export default function Controls() {
  const { t } = useTranslation('simulator')
  const { engine } = useApp().services.simulator
  const format = useFormat()
  const controls = useStore(engine.controls)
  const target = useSelect('destination', (destination) => destination.target)
  const hasJob = useSelect('flight', ({ job }) => job !== null)
  const set = engine.controls.setState

  const control = (name) => ({
    label: t(name),
    value: controls[name],
    onChange: (value) => set({ [name]: value }),
  })
  const choice = (name, options, texts) => (
    <SettingRow label={t(name)}>
      <Segmented
        options={options}
        titleOf={(option) => t(`${texts}.${option}`)}
        {...control(name)}
      />
    </SettingRow>
  )

  function setWorking(working) {
    if (working && controls.mode !== 'line') engine.followLine()
    set({ working, sprayOn: false })
  }

  return (
    <>
      <SwitchRow {...control('sprayOn')} onChange={(sprayOn) => set({ sprayOn, working: false })} />
      {hasJob && (
        <SwitchRow hint={t('workingHint')} {...control('working')} onChange={setWorking} />
      )}
      <SliderRow
        min={0}
        max={180}
        text={format.amount('speed', controls.speedKn)}
        {...control('speedKn')}
      />
      <SliderRow
        min={-50}
        max={50}
        text={`${signed(controls.flowErrorPct)} ${t('units:percent')}`}
        {...control('flowErrorPct')}
      />
      <SliderRow
        min={-20}
        max={20}
        text={format.amount('speed', controls.windKn)}
        {...control('windKn')}
      />
      <HeldFlow
        flowLpm={controls.heldFlowLpm}
        speedKn={controls.speedKn}
        onChange={(heldFlowLpm) => set({ heldFlowLpm })}
      />
      {choice('boom', ['clear', 'blocked', 'leaking'], 'booms')}
      {choice('climb', [-1, 0, 1], 'climbs')}
      {choice('fixQuality', FIX_QUALITIES, 'connection:fix')}
      <SwitchRow hint={t('feedHint')} {...control('feedOn')} />
      <SwitchRow
        label={t('holdHeading')}
        value={controls.mode === 'heading'}
        onChange={(holds) => (holds ? engine.holdHeading() : engine.followLine())}
      />
      {controls.mode === 'heading' && (
        <SliderRow
          min={0}
          max={359}
          text={compass(controls.heldHeadingDeg) + t('units:names.true')}
          {...control('heldHeadingDeg')}
        />
      )}
      <Button icon='play-forward' title={t('skip')} onPress={() => engine.skipAhead(SKIP_M)} />
      <Button
        icon='navigate'
        title={t('flyTo')}
        disabled={!target}
        onPress={() =>
          target.kind === 'strip' ? engine.flyTo(target.place) : engine.flyOver(target.place)
        }
      />
      <Hint text={!target && t('flyToHint')} />
      {controls.mode !== 'line' && (
        <Button icon='airplane' title={t('followLine')} onPress={engine.followLine} />
      )}
      <SettingRow label={t('emit')}>
        <View className='flex-row flex-wrap gap-2'>
          {LEVELS.map((level) => (
            <Button
              key={level}
              title={t(`diagnostics:levels.${level}`)}
              label={t('emitLevel', { level })}
              onPress={() => engine.emitDiagnostic(level)}
            />
          ))}
        </View>
      </SettingRow>
    </>
  )
}
