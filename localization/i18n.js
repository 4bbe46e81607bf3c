import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'
import en from './en/index.js'

const i18n = createInstance()

i18n.use(initReactI18next).init({
  resources: { en },
  lng: 'en',
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
})

export default i18n
