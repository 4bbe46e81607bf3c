import '../global.css'
import './browser/browser.css'
import { registerRootComponent } from 'expo'
import App from '../App.js'
import { createBrowserServices } from './browser/browserServices.js'
import { withSimulator } from './simulator/withSimulator.js'

const services = withSimulator(createBrowserServices())

registerRootComponent(() => <App services={services} />)
