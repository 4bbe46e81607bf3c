import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import Button from './Button.js'
import Sheet from './Sheet.js'
import Text from './Text.js'

/**
 * Menus and questions. One may lead to another, and they share one sheet because iOS cannot show a
 * second while the first is closing. Render `element` somewhere on the screen.
 */
export default function useDialog() {
  const { t } = useTranslation()
  const [dialog, open] = useState(null)
  const close = () => open(null)

  const confirm = ({ title, text, cancel = t('cancel'), action }) =>
    open({ title, text, actions: [{ kind: 'danger', ...action }, { title: cancel }] })

  const element = dialog && (
    <Sheet title={dialog.title} onClose={close}>
      {dialog.text ? <Text className='pb-1'>{dialog.text}</Text> : null}
      {dialog.content}
      {dialog.actions?.filter(Boolean).map(({ run, ...button }) => (
        <Button
          key={button.title}
          {...button}
          onPress={() => {
            close()
            run?.()
          }}
        />
      ))}
    </Sheet>
  )
  return { open, close, confirm, element }
}
