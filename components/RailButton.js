import { Pressable } from 'react-native'
import Icon from './Icon.js'
import Text from './Text.js'

/** An icon over its name. With no `onPress` it is disabled. */
export default function RailButton({ icon, title, label = title, onPress }) {
  return (
    <Pressable
      role='button'
      aria-label={label}
      disabled={!onPress}
      onPress={onPress}
      className={`min-h-14 min-w-14 flex-1 items-center justify-center gap-0.5 rounded-lg active:bg-control ${onPress ? '' : 'opacity-40'}`}
    >
      <Icon name={icon} size={26} />
      <Text variant='strong' numberOfLines={1} allowFontScaling={false} style={{ fontSize: 13 }}>
        {title}
      </Text>
    </Pressable>
  )
}
