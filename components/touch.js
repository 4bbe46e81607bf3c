import { StyleSheet } from 'react-native'

export default StyleSheet.create({
  none: { pointerEvents: 'none' },
  childrenOnly: { pointerEvents: 'box-none' },
})
