import { createAudioPlayer, setAudioModeAsync } from 'expo-audio'
import once from 'lodash/once.js'
import { Vibration } from 'react-native'

const getPlayer = once(async () => {
  // The ring switch must not mute a flow alert, and the radio or music goes on beneath it.
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' })
  return createAudioPlayer(require('../assets/alert.wav'))
})

export const alarm = {
  vibrate: () => Vibration.vibrate([0, 400, 150, 400]),
  async playTone() {
    const player = await getPlayer()
    await player.seekTo(0)
    player.play()
  },
}
