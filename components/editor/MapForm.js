import { useWindowDimensions, View } from 'react-native'
import Page from '../Page.js'

/** A map with its form: beside it when the screen is wide, and beneath it otherwise. */
export default function MapForm({ map, scrollRef, children }) {
  const { width, height } = useWindowDimensions()
  const wide = width > height
  return (
    <View className={`flex-1 ${wide ? 'flex-row' : ''}`}>
      <View style={{ flex: wide ? 6 : 5 }}>{map}</View>
      <View style={{ flex: 5, maxWidth: wide ? 460 : undefined }}>
        <Page ref={scrollRef}>{children}</Page>
      </View>
    </View>
  )
}
