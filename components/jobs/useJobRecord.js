import { sourceToShow } from '../../stores/connection.js'
import { useFormat, useInView, useSelect } from '../../stores/hooks.js'

/** Which of a job's two records is on view, and its applied area as text if it has any. */
export default function useJobRecord(jobId) {
  const format = useFormat()
  const linkSource = useSelect('connection', (link) => link.source)
  return useInView('jobs', ({ progress }) => {
    const source = sourceToShow(linkSource, progress[jobId])
    const areaHa = progress[jobId]?.[source]?.appliedAreaHa
    return { source, area: areaHa ? format.amount('area', areaHa) : null }
  })
}
