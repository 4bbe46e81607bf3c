import { Pressable, View } from 'react-native'
import SettingRow from './SettingRow.js'

/** The whole row is the switch, since the system's own is too small for a gloved thumb. */
export default function SwitchRow({ label, hint, value, onChange }) {
  return (
    <Pressable
      role='switch'
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className='active:opacity-60'
    >
      <SettingRow label={label} hint={hint}>
        <View
          className={`h-8 w-14 justify-center rounded-full px-1 ${value ? 'items-end bg-emerald-600' : 'items-start bg-zinc-500'}`}
        >
          <View className='h-6 w-6 rounded-full bg-white' />
        </View>
      </SettingRow>
    </Pressable>
  )
}
