import Text from './Text.js'

/** The line under a control: its error if it has one, and otherwise `text`. */
export default function Hint({ error, text }) {
  if (!error && !text) return null
  return (
    <Text
      variant='caption'
      tone={error ? 'faultText' : 'caption'}
      role={error ? 'alert' : undefined}
    >
      {error || text}
    </Text>
  )
}
