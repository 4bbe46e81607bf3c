import sumBy from 'lodash/sumBy.js'
import { createContext, Fragment, memo, useContext } from 'react'
import { View } from 'react-native'
import Arrow from '../svg/Arrow.js'
import Text from '../Text.js'

/** True around figures that are no longer live, which are then dimmed. */
export const StaleContext = createContext(false)

// Widths in Barlow, as shares of the font size.
const NARROW_GLYPHS = { '.': 0.27, ' ': 0.2, ':': 0.37, '−': 0.49, '+': 0.49, '/': 0.48 }
const figureEms = (text) => sumBy([...text], (glyph) => NARROW_GLYPHS[glyph] ?? 0.545)
const unitEms = (text) =>
  sumBy([...text], (glyph) => (/[mM%]/.test(glyph) ? 0.85 : /[ilft]/.test(glyph) ? 0.35 : 0.54))
const GAP = 3
const POINTER_EMS = 0.7

const ONE_LINE = { numberOfLines: 1, allowFontScaling: false }

// These three stand still while the figure changes with each sample.
const Label = memo(function Label({ text, tone, isSmall, trend }) {
  return (
    <View className='h-4 flex-row items-center gap-1'>
      <Text
        variant={tone === 'white' ? 'tag' : 'label'}
        tone={tone}
        {...ONE_LINE}
        style={isSmall ? null : { fontSize: 14, lineHeight: 16 }}
      >
        {text}
      </Text>
      {trend}
    </View>
  )
})

const Small = memo(function Small({ text, tone, ...style }) {
  return (
    <Text variant='caption' tone={tone} {...ONE_LINE} style={{ ...style, flexShrink: 0 }}>
      {text}
    </Text>
  )
})

const Pointer = memo(function Pointer(arrow) {
  return (
    <View className='self-center pt-0.5'>
      <Arrow shape='triangle' {...arrow} />
    </View>
  )
})

/**
 * A label over a large figure with its unit. `parts` gives several, as `[figure, unit]`. The figure
 * is `size` points, or as near as fits in `width`. A `stacked` unit moves down beside the caption.
 * The system's text size does not apply: these are as large as the panel has room for.
 */
export default memo(function Readout(props) {
  const { label, caption, size, width, stacked, pointDeg, tone, testID } = props
  const stale = useContext(StaleContext)
  const parts = props.parts ?? [[props.figure, stacked ? '' : (props.unit ?? '')]]
  const isSmall = size < 50
  const unitSize = isSmall ? 13 : 17
  const room = width - sumBy(parts, ([, unit]) => (unit ? unitEms(unit) * unitSize + 2 * GAP : GAP))
  const ems = sumBy(parts, ([figure]) => figureEms(figure)) + (pointDeg ? POINTER_EMS : 0)
  const fontSize = Math.min(size, Math.floor((room + GAP) / ems))
  const lineHeight = Math.round(size * 1.12)
  const figureTone = stale ? 'stale' : (tone ?? 'white')
  const wordTone = stale ? 'stale' : tone
  const under = [stacked && props.unit, caption].filter(Boolean).join(' · ')

  return (
    <View accessible testID={testID} style={{ width }}>
      <Label text={label} tone={wordTone} isSmall={isSmall} trend={props.trend} />
      <View className='flex-row items-baseline' style={{ height: lineHeight, gap: GAP }}>
        {pointDeg ? (
          <Pointer
            turnDeg={pointDeg}
            size={fontSize * POINTER_EMS - GAP}
            tone={figureTone}
            label={props.pointLabel}
          />
        ) : null}
        {parts.map(([figure, unit], index) => (
          <Fragment key={index}>
            <Text
              testID={testID && `${testID}-figure`}
              variant='figure'
              tone={figureTone}
              allowFontScaling={false}
              style={{ fontSize, lineHeight, flexShrink: 0 }}
            >
              {figure}
            </Text>
            {unit ? <Small text={unit} tone={wordTone} fontSize={unitSize} /> : null}
          </Fragment>
        ))}
      </View>
      {under ? (
        <Small
          text={under}
          tone={wordTone}
          fontSize={isSmall ? 12 : 14}
          lineHeight={isSmall ? 14 : 18}
        />
      ) : null}
    </View>
  )
})
