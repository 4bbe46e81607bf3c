import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { readAddress, wifiUnit } from '../../link/address.js'
import { describeError } from '../../localization/describeError.js'
import { useApp } from '../../stores/hooks.js'
import Button from '../Button.js'
import Card from '../Card.js'
import Field from '../Field.js'

export default function AddressForm() {
  const { t } = useTranslation('connection')
  const { connection, units } = useApp()
  const [text, setText] = useState('')
  const [error, setError] = useState(null)

  function add() {
    const { value: address, error: fault } = readAddress(text)
    setError(fault)
    if (fault) return
    setText('')
    units.addAddress(address)
    connection.connect(wifiUnit(address))
  }

  return (
    <Card>
      <Field
        label={t('address')}
        hint={t('addressHint')}
        error={describeError(error)}
        value={text}
        autoCapitalize='none'
        keyboardType='numbers-and-punctuation'
        onChangeText={setText}
        onSubmitEditing={add}
      />
      <Button icon='add' title={t('add')} onPress={add} />
    </Card>
  )
}
