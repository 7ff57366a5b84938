import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { useState, type ReactElement } from 'react'
import { Controller, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { IconButton, TextField } from '@/components'
import type { ProviderCredentials, KeyForm } from '@/features/voices/providerKey'
import type { CloudEngineId } from '@/features/voices/types'

const LITERAL_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  returnKeyType: 'done',
} as const

type KeyFieldsProps = {
  engine: CloudEngineId
  control: Control<KeyForm, unknown, ProviderCredentials>
  /** Why the last check of the key failed. */
  checkError: string | null
}

export function KeyFields({ engine, control, checkError }: KeyFieldsProps): ReactElement {
  const { t } = useTranslation()
  const [isKeyVisible, setIsKeyVisible] = useState(false)

  function getFormatError(apiKey: string): string {
    return t(apiKey.trim() ? 'voices.key.malformed' : 'voices.key.required')
  }

  return (
    <>
      <Controller
        control={control}
        name="apiKey"
        render={({ field, fieldState }) => (
          <TextField
            {...LITERAL_INPUT_PROPS}
            ref={field.ref}
            label={t('voices.key.label')}
            hint={t('voices.key.hint', { provider: t(`voices.engines.${engine}`) })}
            value={field.value}
            error={fieldState.error ? getFormatError(field.value) : checkError}
            secureTextEntry={!isKeyVisible}
            onChangeText={field.onChange}
            trailing={
              <IconButton
                label={t(isKeyVisible ? 'voices.key.hide' : 'voices.key.show')}
                icon={isKeyVisible ? EyeOff : Eye}
                iconSize={20}
                onPress={() => setIsKeyVisible(!isKeyVisible)}
              />
            }
          />
        )}
      />
      {engine === 'cloudB' && (
        <Controller
          control={control}
          name="region"
          render={({ field, fieldState }) => (
            <TextField
              {...LITERAL_INPUT_PROPS}
              ref={field.ref}
              label={t('voices.key.region')}
              hint={t('voices.key.regionHint')}
              value={field.value}
              error={fieldState.error && t('voices.key.regionError')}
              onChangeText={field.onChange}
            />
          )}
        />
      )}
    </>
  )
}
