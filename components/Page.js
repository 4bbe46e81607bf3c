import { ScrollView } from 'react-native'

/** The props that give a ScrollView or a list the app's centred column. */
export const COLUMN = {
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 768,
    alignSelf: 'center',
    padding: 12,
    gap: 8,
  },
}

export default function Page(props) {
  return <ScrollView {...COLUMN} {...props} />
}
