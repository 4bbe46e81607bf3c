import { WIFI_PORT } from './assumptions.js'

const ADDRESS = /^(?:[a-z]+:\/\/)?([a-z0-9](?:[a-z0-9.-]{0,251}[a-z0-9])?)(?: ?: ?(\d+))?\/?$/

const isIpv4 = (host) =>
  /^\d{1,3}(\.\d{1,3}){3}$/.test(host) && host.split('.').every((part) => Number(part) <= 255)

/** Reads "host" or "host:port" to `{ value: 'host:port' }` or `{ error }`. */
export function readAddress(text) {
  const [, written, port = WIFI_PORT] =
    ADDRESS.exec(text.trim().toLowerCase().replace(/,/g, '.')) ?? []
  const numeric = /^[\d.]+$/.test(written)
  if (!written || (numeric && !isIpv4(written))) return { error: { code: 'notAddress' } }
  if (port < 1 || port > 65535) return { error: { code: 'portRange' } }
  // Some systems read a part with a leading zero as octal.
  const host = numeric ? written.split('.').map(Number).join('.') : written
  return { value: `${host}:${Number(port)}` }
}

export const wifiUnit = (address) => ({ id: address, transport: 'wifi', name: address })
