import { useKeepAwake } from 'expo-keep-awake'

export default function StayAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  return null
}
