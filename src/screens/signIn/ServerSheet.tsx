import { useMutation } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { getErrorCode } from '@/api/ApiError'
import { getServerInfo } from '@/api/http'
import {
  BottomSheet,
  Button,
  SheetMessage,
  TextField,
  useCloseSheet,
  type SheetProps,
} from '@/components'
import { getServerUrl, parseServerUrl } from '@/features/auth/serverUrl'
import { useServices } from '@/services/ServicesContext'

export function ServerSheet(sheetProps: Omit<SheetProps, 'title'>): ReactElement {
  const { t } = useTranslation()
  return (
    <BottomSheet {...sheetProps} title={t('signIn.server.title')}>
      <ServerForm />
    </BottomSheet>
  )
}

function ServerForm(): ReactElement {
  const { t } = useTranslation()
  const { appSettings, platform } = useServices()
  const { config } = platform
  const closeSheet = useCloseSheet()
  const [address, setAddress] = useState(() => getServerUrl(appSettings.getState(), config) ?? '')
  const [error, setError] = useState<string | null>(null)
  const check = useMutation({ mutationFn: (url: string) => getServerInfo(platform, url) })

  function saveServerUrl(serverUrl: string | null): void {
    appSettings.setState({ serverUrl: serverUrl === config.defaultServerUrl ? null : serverUrl })
    closeSheet()
  }

  function showCheckError(cause: unknown): void {
    const isOffline = getErrorCode(cause) === 'network'
    setError(t(isOffline ? 'signIn.errors.network' : 'signIn.server.unreachable'))
  }

  function submitAddress(): void {
    const result = parseServerUrl(address, config)
    if ('error' in result) return setError(t(`signIn.server.${result.error}`))
    setError(null)
    check.mutate(result.url, {
      onSuccess: () => saveServerUrl(result.url),
      onError: showCheckError,
    })
  }

  return (
    <>
      <SheetMessage>{t('signIn.server.description')}</SheetMessage>
      <TextField
        label={t('signIn.server.label')}
        placeholder="https://earshot.example.org"
        value={address}
        error={error}
        onChangeText={(text) => {
          setAddress(text)
          setError(null)
        }}
        onSubmitEditing={submitAddress}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        inputMode="url"
      />
      <Button label={t('common.save')} isBusy={check.isPending} onPress={submitAddress} />
      {config.defaultServerUrl !== null && appSettings.getState().serverUrl !== null && (
        <Button
          label={t('signIn.server.useDefault')}
          variant="plain"
          onPress={() => saveServerUrl(null)}
        />
      )}
    </>
  )
}
