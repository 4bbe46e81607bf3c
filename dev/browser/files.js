import { getDocumentAsync } from 'expo-document-picker'
import { strToU8, zipSync } from 'fflate/browser'
import mapValues from 'lodash/mapValues.js'

async function download({ name, mimeType, parts }) {
  const href = URL.createObjectURL(new Blob(parts, { type: mimeType }))
  Object.assign(document.createElement('a'), { href, download: name }).click()
  setTimeout(() => URL.revokeObjectURL(href), 10000)
}

export const files = {
  async pick() {
    const { assets } = await getDocumentAsync({ base64: false })
    if (!assets) return null
    const { name, size, file, uri } = assets[0]
    URL.revokeObjectURL(uri)
    return { name, size, bytes: async () => new Uint8Array(await file.arrayBuffer()) }
  },
  share: download,
  shareZip: ({ name, files: contents }) =>
    download({
      name,
      mimeType: 'application/zip',
      parts: [zipSync(mapValues(contents, (text) => strToU8(text)))],
    }),
}
