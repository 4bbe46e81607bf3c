import { Component } from 'react'
import { fromWorld } from '../../utils/mercator.js'

/**
 * Shows an imagery provider: a component that fills its parent, follows `camera`, which is
 * `{ lat, lon, zoom, bearingDeg }` at the middle of the view, and may call `onFailure(error)`. One
 * that fails or throws is taken away, and the grid remains.
 */
export default class ImageryLayer extends Component {
  state = { failed: false }

  static getDerivedStateFromError = () => ({ failed: true })

  componentDidCatch(error) {
    this.fail(error)
  }

  fail = (error) => {
    this.setState({ failed: true })
    this.props.onFailure(error)
  }

  render() {
    const { Provider, camera } = this.props
    if (this.state.failed) return null
    const { zoom, bearingDeg } = camera
    return <Provider camera={{ ...fromWorld(camera), zoom, bearingDeg }} onFailure={this.fail} />
  }
}
