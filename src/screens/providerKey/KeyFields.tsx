import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { useState, type ReactElement } from 'react'
import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { IconButton, TextField } from '@/components'
import type { Credentials, KeyForm } from '@/features/voices/providerKey'
import type { CloudEngineId } from '@/features/voices/types'

const LITERAL_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  returnKeyType: 'done',
} as const

type KeyFieldsProps = { engine: CloudEngineId; control: Control<KeyForm, unknown, Credentials> }

export function KeyFields({ engine, control }: KeyFieldsProps): ReactElement {
  const { t } = useTranslation()
  const [isKeyVisible, setIsKeyVisible] = useState(false)
  const apiKey = useController({ control, name: 'apiKey' })
  const region = useController({ control, name: 'region' })
  const keyError = t(apiKey.field.value.trim() ? 'voices.key.malformed' : 'voices.key.required')

  return (
    <>
      <TextField
        {...LITERAL_INPUT_PROPS}
        label={t('voices.key.label')}
        hint={t('voices.key.hint', { provider: t(`voices.engines.${engine}`) })}
        value={apiKey.field.value}
        error={apiKey.fieldState.error && keyError}
        secureTextEntry={!isKeyVisible}
        onChangeText={apiKey.field.onChange}
        trailing={
          <IconButton
            label={t(isKeyVisible ? 'voices.key.hide' : 'voices.key.show')}
            icon={isKeyVisible ? EyeOff : Eye}
            iconSize={20}
            onPress={() => setIsKeyVisible(!isKeyVisible)}
          />
        }
      />
      {engine === 'cloudB' && (
        <TextField
          {...LITERAL_INPUT_PROPS}
          label={t('voices.key.region')}
          hint={t('voices.key.regionHint')}
          value={region.field.value}
          error={region.fieldState.error && t('voices.key.regionError')}
          onChangeText={region.field.onChange}
        />
      )}
    </>
  )
}
