/** Kinds that mean a refused permission. A unit that cannot be reached is not one of them. */
export const REFUSALS = ['bluetoothDenied', 'networkDenied']

/**
 * `kind` is one of REFUSALS, or 'bluetoothOff', 'bluetoothMissing', 'locationOff', 'unreachable',
 * 'timeout', 'closed' or 'cancelled'. `message` is the system's own text, when it gave one.
 */
export default class LinkError extends Error {
  constructor(kind, message = '') {
    super(message)
    this.kind = kind
  }
}
