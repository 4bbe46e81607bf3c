import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useApp } from '../stores/hooks.js'
import Progress from './Progress.js'

/** `run(write)` shares the file that `write(onProgress)` gives. `progress` shows while it works. */
export default function useExport() {
  const { t } = useTranslation()
  const { notices, services } = useApp()
  const [share, setShare] = useState(null)
  const busy = share !== null

  async function run(write) {
    setShare(0)
    try {
      const file = await write(setShare)
      await (file.files ? services.files.shareZip(file) : services.files.share(file))
    } catch (error) {
      notices.show({ text: t('exportFailed', { cause: error.message }), stays: true })
    }
    setShare(null)
  }

  return { run, busy, progress: busy ? <Progress label={t('exporting')} share={share} /> : null }
}
