import './localization/i18n.js'
import Ionicons from '@expo/vector-icons/Ionicons'
import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useReducer, useState } from 'react'
import { AppState } from 'react-native'
import { SystemBars } from 'react-native-edge-to-edge'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import palette from './components/palette.json'
import DatabaseFaultScreen from './screens/DatabaseFaultScreen.js'
import Navigator from './screens/Navigator.js'
import { createApp } from './stores/createApp.js'
import { AppContext } from './stores/hooks.js'

SplashScreen.preventAutoHideAsync()

const FONTS = {
  'Barlow-Medium': require('./assets/fonts/Barlow-Medium.ttf'),
  'Barlow-SemiBold': require('./assets/fonts/Barlow-SemiBold.ttf'),
  'Barlow-Bold': require('./assets/fonts/Barlow-Bold.ttf'),
  ...Ionicons.font,
}

// Android can mount the root again in a process that is still flying. It must find the same app.
const started = new WeakMap()

function useStartedApp(services) {
  const [state, setState] = useState({})
  const [tries, retry] = useReducer((count) => count + 1, 0)
  useEffect(() => {
    if (!started.has(services)) started.set(services, createApp(services))
    started.get(services).then(
      (app) => setState({ app }),
      (error) => {
        started.delete(services)
        setState({ error })
      }
    )
  }, [services, tries])
  return { ...state, retry }
}

/** `services` is everything that differs between a phone, a browser and a test: see docs/architecture.md. */
export default function App({ services }) {
  const { app, error, retry } = useStartedApp(services)
  const [fontsLoaded, fontError] = useFonts(FONTS)
  const isReady = Boolean((app || error) && (fontsLoaded || fontError))

  useEffect(() => {
    if (isReady) SplashScreen.hide()
  }, [isReady])

  useEffect(() => {
    if (!app) return
    const listener = AppState.addEventListener('change', (state) =>
      state === 'active' ? app.comeBack() : app.leave()
    )
    return () => listener.remove()
  }, [app])

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.black }}>
      <SafeAreaProvider>
        <StatusBar style='light' />
        <SystemBars style={{ navigationBar: 'light' }} />
        {isReady && error && (
          <DatabaseFaultScreen error={error} onRetry={services.restart ?? retry} />
        )}
        {isReady && app && (
          <AppContext value={app}>
            <Navigator />
          </AppContext>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
