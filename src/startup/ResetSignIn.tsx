import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner, Button, ConfirmSheet } from '@/components'
import { removeSessionKeyIfUnreadable } from '@/features/auth/sessionKey'
import type { Platform } from '@/platform/platform'

type ResetSignInProps = { platform: Platform; onReset(): void }

/** Lets the user discard a session whose key the keystore can no longer read. */
export function ResetSignIn({ platform, onReset }: ResetSignInProps): ReactElement {
  const { t } = useTranslation()
  const [isConfirming, setIsConfirming] = useState(false)
  const [hasFailed, setHasFailed] = useState(false)

  function resetSignIn(): void {
    removeSessionKeyIfUnreadable(platform.secureStore).then(onReset, (error: unknown) => {
      platform.crashReporter.reportError(error)
      setHasFailed(true)
    })
  }

  return (
    <>
      <Button
        label={t('signIn.reset.action')}
        variant="text"
        onPress={() => setIsConfirming(true)}
      />
      {hasFailed && <Banner tone="danger" message={t('signIn.reset.failed')} />}
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('signIn.reset.title')}
        message={t('signIn.reset.message')}
        confirmLabel={t('signIn.reset.confirm')}
        onConfirm={resetSignIn}
        onClose={() => setIsConfirming(false)}
      />
    </>
  )
}
