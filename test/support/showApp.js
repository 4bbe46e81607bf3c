import { act, fireEvent, render, screen, within } from '@testing-library/react-native'
import App from '../../App.js'
import { createTestServices, settle } from './testServices.js'

/** Renders the real App on test services, as `change(services)` leaves them. */
export async function showApp(change, options) {
  const rig = await createTestServices(options)
  render(<App services={change(rig.services)} />)
  await screen.findAllByRole('button', {}, { timeout: 60000 })
  return { ...rig, feed: (...what) => act(() => rig.feed(...what)) }
}

export async function tap(name, inside = screen.root) {
  fireEvent.press(within(inside).getByRole('button', { name }))
  await act(settle)
}
