import { zodResolver } from '@hookform/resolvers/zod'
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { Button, Card, ConfirmSheet, Row, Screen, useSnackbar } from '@/components'
import { CloudError } from '@/features/voices/cloud/CloudError'
import { formatFailure } from '@/features/voices/formatVoice'
import { createKeyFormSchema, type ProviderCredentials } from '@/features/voices/providerKey'
import type { RootStackParamList } from '@/navigation/types'
import { useAccountServices, useServices } from '@/services/ServicesContext'

import { KeyDirections } from './providerKey/KeyDirections'
import { KeyFields } from './providerKey/KeyFields'
import { FormExit } from './shared/FormExit'

export function ProviderKeyScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const showSnackbar = useSnackbar()
  const { engine } = useRoute<RouteProp<RootStackParamList, 'ProviderKey'>>().params
  const { providerKeys } = useServices()
  const { cloudClient } = useAccountServices()
  const storedKey = useStore(providerKeys.state, (keys) => keys[engine])
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false)
  const provider = t(`voices.engines.${engine}`)

  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(createKeyFormSchema(engine)),
    values: { apiKey: storedKey?.apiKey ?? '', region: storedKey?.region ?? '' },
  })
  const { isDirty } = formState
  // Null removes the key. `gcTime` keeps the key out of the mutation cache once the screen closes.
  const { mutate, error, isPending, isSuccess } = useMutation({
    mutationFn: (credentials: ProviderCredentials | null) =>
      credentials ? cloudClient.checkKey(engine, credentials) : providerKeys.remove(engine),
    onSuccess: (_, credentials) =>
      showSnackbar({
        message: t(credentials ? 'voices.key.saved' : 'voices.key.removed', { provider }),
      }),
    // Focusing scrolls the field and its error into view.
    onError: () => setFocus('apiKey'),
    gcTime: 0,
  })
  const submitForm = handleSubmit((credentials) => mutate(credentials))

  function getCheckError(): string | null {
    if (isPending) return null
    if (!error) return storedKey?.valid === false ? formatFailure(t, engine, 'keyRefused') : null
    if (!(error instanceof CloudError)) return t('voices.key.storeFailed')
    // A region that does not exist has no host, which looks like being offline.
    if (engine === 'cloudB' && error.failure === 'unreachable') return t('voices.key.noSuchRegion')
    return formatFailure(t, engine, error.failure)
  }

  return (
    <Screen
      title={t('voices.key.title', { provider })}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('voices.key.check')}
          isBusy={isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <KeyFields engine={engine} control={control} checkError={getCheckError()} />
      <KeyDirections engine={engine} />
      {storedKey && (
        <Card>
          <Row
            icon={Trash}
            title={t('voices.key.remove')}
            isDanger
            onPress={() => setIsConfirmingRemoval(true)}
          />
        </Card>
      )}
      <ConfirmSheet
        isVisible={isConfirmingRemoval}
        title={t('voices.key.removeTitle', { provider })}
        message={t('voices.key.removeMessage', { provider })}
        confirmLabel={t('voices.key.remove')}
        onConfirm={() => mutate(null)}
        onClose={() => setIsConfirmingRemoval(false)}
      />
      <FormExit isDirty={isDirty} isSaved={isSuccess} />
    </Screen>
  )
}
