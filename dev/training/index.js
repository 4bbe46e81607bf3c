import '../../global.css'
import { registerRootComponent } from 'expo'
import App from '../../App.js'
import { createPhoneServices } from '../../device/phoneServices.js'
import { withSimulator } from '../simulator/withSimulator.js'

const services = withSimulator(createPhoneServices())

registerRootComponent(() => <App services={services} />)
