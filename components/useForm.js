import { useNavigation, usePreventRemove } from '@react-navigation/native'
import isEqual from 'lodash/isEqual.js'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { describeError } from '../localization/describeError.js'

/**
 * A form's text. Leaving it with changes asks first, through `dialog`. Errors show once `check` has
 * been called, and `leave(navigate)` goes without the question.
 */
export default function useForm(start, dialog) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [initial] = useState(start)
  const [fields, setFields] = useState(initial)
  const [checked, setChecked] = useState(false)
  const isDone = useRef(false)

  usePreventRemove(!isEqual(fields, initial), ({ data }) => {
    const run = () => navigation.dispatch(data.action)
    if (isDone.current) return run()
    dialog.confirm({
      title: t('discard.title'),
      text: t('discard.text'),
      cancel: t('discard.keep'),
      action: { title: t('discard.confirm'), run },
    })
  })

  const set = (changes) => setFields((before) => ({ ...before, ...changes }))
  return {
    fields,
    set,
    checked,
    check: () => setChecked(true),
    /** A Field's props. `read` is what its text was read as. */
    input: (name, read) => ({
      value: fields[name],
      error: checked && describeError(read?.error),
      onChangeText: (text) => set({ [name]: text }),
    }),
    leave(navigate = navigation.goBack) {
      isDone.current = true
      navigate()
    },
  }
}
