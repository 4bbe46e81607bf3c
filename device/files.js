import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { zip } from 'react-native-zip-archive'
import { mapBatches } from '../utils/slices.js'

/** An export stays in the cache only until the next one. */
function emptyFolder(name) {
  const folder = new Directory(Paths.cache, name)
  if (folder.exists) folder.delete()
  folder.create()
  return folder
}

async function write(folder, name, parts) {
  const file = new File(folder, name)
  file.create()
  await mapBatches(parts, 1, ([part]) => file.write(part, { append: true }))
  return file
}

export const files = {
  async pick() {
    // Filters by type grey out valid KML and CSV files, so the reader goes by content.
    const { assets } = await getDocumentAsync({ type: '*/*' })
    if (!assets) return null
    const file = new File(assets[0].uri)
    return { name: assets[0].name, size: file.size, bytes: () => file.bytes() }
  },

  async share({ name, mimeType, parts }) {
    const file = await write(emptyFolder('export'), name, parts)
    await shareAsync(file.uri, { mimeType })
  },

  async shareZip({ name, files: contents }) {
    const source = emptyFolder('zip')
    for (const [entry, text] of Object.entries(contents)) await write(source, entry, [text])
    const target = new File(emptyFolder('export'), name)
    // The library takes off "file://" but does not decode the rest.
    await zip(decodeURIComponent(source.uri), decodeURIComponent(target.uri))
    await shareAsync(target.uri, { mimeType: 'application/zip' })
  },
}
