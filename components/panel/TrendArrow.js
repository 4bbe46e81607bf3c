import Arrow from '../svg/Arrow.js'
import Text from '../Text.js'

export default function TrendArrow({ up, label, text }) {
  return (
    <>
      <Arrow turnDeg={up ? 0 : 180} size={13} label={label} />
      {text ? (
        <Text variant='tag' numberOfLines={1} allowFontScaling={false} style={{ letterSpacing: 0 }}>
          {text}
        </Text>
      ) : null}
    </>
  )
}
