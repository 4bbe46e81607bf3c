import { Pressable } from 'react-native'
import Icon from './Icon.js'
import Text from './Text.js'

const FILLS = {
  primary: 'bg-action',
  plain: 'bg-control',
  quiet: 'bg-panel',
  overlay: 'bg-zinc-700',
  bare: '',
  danger: 'bg-fault',
  simulator: 'bg-simulator',
}

/** A button of at least 56 pt. With no `title` it is a square icon that `label` names. */
export default function Button({ title, label, icon, kind = 'plain', className = '', ...props }) {
  const tone = kind === 'simulator' ? 'black' : 'white'
  return (
    <Pressable
      role='button'
      aria-label={label ?? title}
      className={`min-h-14 min-w-14 flex-row items-center justify-center gap-2 rounded-lg active:opacity-60 ${FILLS[kind]} ${title ? 'px-3' : ''} ${props.disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    >
      {icon ? <Icon name={icon} tone={tone} size={title ? 20 : 26} /> : null}
      {title ? (
        <Text
          variant='strong'
          tone={tone}
          maxFontSizeMultiplier={1.2}
          className='shrink text-center'
        >
          {title}
        </Text>
      ) : null}
    </Pressable>
  )
}
