import './global.css'
import { registerRootComponent } from 'expo'
import App from './App.js'
import { createPhoneServices } from './device/phoneServices.js'

const services = createPhoneServices()

registerRootComponent(() => <App services={services} />)
