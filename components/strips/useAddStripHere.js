import { useNavigation } from '@react-navigation/native'
import { isOnGround } from '../../flight/way.js'
import { useApp } from '../../stores/hooks.js'
import { liveFix } from '../../stores/live.js'

/** Gives the function that opens the strip form on the aircraft's position at that moment. */
export default function useAddStripHere() {
  const navigation = useNavigation()
  const { connection, live } = useApp()
  return () => {
    const fix = liveFix(live.getState())
    if (!fix) return navigation.navigate('StripEditor')
    const strip = {
      lat: fix.lat,
      lon: fix.lon,
      elevationFt: isOnGround(fix) ? Math.round(fix.altFt) : null,
      simulated: connection.getState().source === 'sim',
    }
    navigation.navigate('StripEditor', { strip, asHome: true })
  }
}
