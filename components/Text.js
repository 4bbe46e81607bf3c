import { Text as NativeText } from 'react-native'
import palette from './palette.json'

const VARIANTS = {
  title: 'font-semibold text-[22px]',
  heading: 'font-bold text-[18px]',
  strong: 'font-semibold text-[16px]',
  body: 'font-medium text-[16px]',
  caption: 'font-medium text-[14px]',
  label: 'font-medium text-[12px] tracking-[0.6px]',
  tag: 'font-bold text-[12px] tracking-[0.4px]',
  figure: 'font-bold',
}
const MUTED = ['caption', 'label']
const TABULAR = ['tabular-nums']

/** All of the app's text. `tone` names a colour of the palette. */
export default function Text({ variant = 'body', tone, className = '', style, ...props }) {
  const color = palette[tone ?? (MUTED.includes(variant) ? 'caption' : 'white')]
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      className={`${VARIANTS[variant]} ${className}`}
      style={[{ color, fontVariant: TABULAR }, style]}
      {...props}
    />
  )
}
