import { StyleSheet, View } from 'react-native'

/** An imagery provider whose every tile is blank. A test reads `camera` and calls `onFailure`. */
export default function BlankTiles({ camera, onFailure }) {
  return <View testID='blank-tiles' style={StyleSheet.absoluteFill} {...{ camera, onFailure }} />
}
