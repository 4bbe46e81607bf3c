import { DarkTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useState } from 'react'
import StayAwake from '../components/StayAwake.js'
import { useSelect } from '../stores/hooks.js'
import ConnectionScreen from './ConnectionScreen.js'
import DiagnosticsScreen from './DiagnosticsScreen.js'
import FlyScreen from './FlyScreen.js'
import JobEditorScreen from './JobEditorScreen.js'
import JobsScreen from './JobsScreen.js'
import LogsScreen from './LogsScreen.js'
import ReplayScreen from './ReplayScreen.js'
import ReportScreen from './ReportScreen.js'
import SettingsScreen from './SettingsScreen.js'
import StripEditorScreen from './StripEditorScreen.js'
import StripImportScreen from './StripImportScreen.js'
import StripsScreen from './StripsScreen.js'

const Stack = createNativeStackNavigator()

export default function Navigator() {
  const hasJob = useSelect('flight', ({ job }) => job !== null)
  const hasTarget = useSelect('destination', ({ target }) => target !== null)
  const isFlying = hasJob || hasTarget
  // A restart in the air comes straight back to Fly.
  const [initialState] = useState({
    routes: [{ name: 'Jobs' }, ...(isFlying ? [{ name: 'Fly' }] : [])],
  })

  return (
    <NavigationContainer
      theme={DarkTheme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      {isFlying && <StayAwake />}
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name='Jobs' component={JobsScreen} />
        <Stack.Screen name='Strips' component={StripsScreen} />
        <Stack.Screen name='StripImport' component={StripImportScreen} />
        <Stack.Screen name='Report' component={ReportScreen} />
        <Stack.Screen name='Logs' component={LogsScreen} />
        <Stack.Screen name='Diagnostics' component={DiagnosticsScreen} />
        <Stack.Screen name='Connection' component={ConnectionScreen} />
        <Stack.Screen name='Settings' component={SettingsScreen} />
        {/* A drag across a map must never be taken for a swipe back. */}
        <Stack.Group screenOptions={{ gestureEnabled: false }}>
          <Stack.Screen name='Fly' component={FlyScreen} />
          <Stack.Screen name='JobEditor' component={JobEditorScreen} />
          <Stack.Screen name='StripEditor' component={StripEditorScreen} />
          <Stack.Screen name='Replay' component={ReplayScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  )
}
