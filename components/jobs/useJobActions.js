import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useApp } from '../../stores/hooks.js'

export default function useJobActions(dialog) {
  const { t } = useTranslation('jobs')
  const navigation = useNavigation()
  const { jobs, flight } = useApp()

  const visit = (screen, job) => navigation.navigate(screen, { jobId: job.id })
  const edit = (job) => visit('JobEditor', job)

  function fly(job) {
    const run = () => {
      flight.fly(job)
      navigation.navigate('Fly')
    }
    if (job.status !== 'complete') return run()
    dialog.confirm({
      title: t('reopenQuestion', { name: job.name }),
      text: t('reopenText'),
      action: { kind: 'primary', title: t('reopenAndFly'), run },
    })
  }

  const confirmDelete = (job) =>
    dialog.confirm({
      title: t('deleteQuestion', { name: job.name }),
      text: t('deleteText'),
      action: { title: t('common:delete'), run: () => jobs.remove(job.id) },
    })

  function openMenu(job) {
    const setStatus = (status) => () => jobs.save({ id: job.id, status })
    dialog.open({
      title: job.name,
      actions: [
        { icon: 'create', title: t('common:edit'), run: () => edit(job) },
        { icon: 'document-text', title: t('panel:report'), run: () => visit('Report', job) },
        { icon: 'copy', title: t('duplicate'), run: () => jobs.duplicate(job) },
        flight.getState().job?.id === job.id && {
          icon: 'stop',
          title: t('fly:end.title'),
          run: flight.end,
        },
        job.status === 'active' && {
          icon: 'checkmark',
          title: t('complete'),
          run: setStatus('complete'),
        },
        job.status === 'complete' && {
          icon: 'refresh',
          title: t('reopen'),
          run: setStatus('active'),
        },
        { icon: 'trash', title: t('common:delete'), run: () => confirmDelete(job) },
      ],
    })
  }

  return { edit, fly, openMenu }
}
