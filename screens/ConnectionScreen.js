import uniqBy from 'lodash/uniqBy.js'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../components/Button.js'
import Card from '../components/Card.js'
import AddressForm from '../components/connection/AddressForm.js'
import Obstacle from '../components/connection/Obstacle.js'
import StatusCard from '../components/connection/StatusCard.js'
import UnitRow from '../components/connection/UnitRow.js'
import Hint from '../components/Hint.js'
import Page from '../components/Page.js'
import Screen from '../components/Screen.js'
import Text from '../components/Text.js'
import { wifiUnit } from '../link/address.js'
import { REFUSALS } from '../link/LinkError.js'
import { useApp, useSelect } from '../stores/hooks.js'

export default function ConnectionScreen() {
  const { t } = useTranslation('connection')
  const { connection, units, services } = useApp()
  const { simulator, defaultAddresses } = services
  const { known, obstacles, scanning } = useSelect('units', (state) => state)
  const addresses = useSelect('memory', (memory) => memory.addresses)
  const active = useSelect('connection', (link) => link.unit)

  // A scan shares the radio with a live link, so then it waits to be asked for.
  useEffect(() => {
    if (!connection.getState().unit) units.scan()
  }, [connection, units])

  const inTheWay = Object.values(obstacles).filter(Boolean)
  const refused = inTheWay.some((kind) => REFUSALS.includes(kind))
  const offered = refused
    ? []
    : [...[...defaultAddresses, ...addresses].map(wifiUnit), ...Object.values(known)]
  const listed = uniqBy([...offered, active], 'id').filter(
    (unit) => unit && unit.transport !== 'sim'
  )

  return (
    <Screen title={t('title')}>
      <Page>
        <StatusCard />
        {inTheWay.map((kind) => (
          <Obstacle key={kind} kind={kind} />
        ))}
        {refused && <Text>{t(simulator ? 'simulatorOnly' : 'trainingBuild')}</Text>}
        {simulator && <UnitRow unit={simulator.unit} />}
        {active?.transport === 'sim' && (
          <Card>
            <simulator.Controls />
          </Card>
        )}
        <View className='flex-row items-center justify-between pt-2'>
          <Text variant='title' role='heading'>
            {t('units')}
          </Text>
          <Button
            icon='refresh'
            title={t(scanning ? 'scanning' : refused ? 'checkAgain' : 'scan')}
            disabled={scanning}
            onPress={units.scan}
          />
        </View>
        {listed.map((unit) => (
          <UnitRow key={unit.id} unit={unit} canForget={!defaultAddresses.includes(unit.id)} />
        ))}
        {!refused && !listed.length && <Hint text={t('none')} />}
        {!refused && <AddressForm />}
      </Page>
    </Screen>
  )
}
