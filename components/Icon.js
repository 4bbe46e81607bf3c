import Ionicons from '@expo/vector-icons/Ionicons'
import palette from './palette.json'

export default function Icon({ name, size = 22, tone = 'white' }) {
  return <Ionicons aria-hidden name={name} size={size} color={palette[tone]} />
}
