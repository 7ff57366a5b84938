import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { AppText, IconButton, TextField } from '@/components'
import type { SignInStep } from '@/features/auth/types'
import { useServices } from '@/services/ServicesContext'

import { getFieldError } from './errorMessages'
import { RequestBanner } from './RequestBanner'
import { StepLayout } from './StepLayout'
import { useSignInRequest } from './useSignInRequest'

type PasswordStepProps = { step: Extract<SignInStep, { state: 'awaitingPassword' }> }

export function PasswordStep({ step: { phone, passwordHint } }: PasswordStepProps): ReactElement {
  const { t } = useTranslation()
  const { auth } = useServices()
  const [password, setPassword] = useState('')
  const [isRevealed, setIsRevealed] = useState(false)
  const submission = useSignInRequest('password', phone, auth.submitPassword)

  function changePassword(text: string): void {
    setPassword(text)
    submission.reset()
  }

  function submitPassword(): void {
    if (password !== '') submission.send(password)
  }

  return (
    <StepLayout
      title={t('signIn.password.title')}
      description={t('signIn.password.description')}
      canSubmit={password !== '' && submission.waitSec === 0}
      isSubmitting={submission.isPending}
      onSubmit={submitPassword}
    >
      <TextField
        label={t('signIn.password.label')}
        value={password}
        error={getFieldError(t, submission.errorCode)}
        onChangeText={changePassword}
        onSubmitEditing={submitPassword}
        secureTextEntry={!isRevealed}
        autoFocus
        autoCapitalize="none"
        autoComplete="current-password"
        autoCorrect={false}
        enterKeyHint="go"
        trailing={
          <IconButton
            label={t(isRevealed ? 'signIn.password.hide' : 'signIn.password.show')}
            icon={isRevealed ? EyeOff : Eye}
            iconSize={20}
            variant="quiet"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        }
      />
      {passwordHint ? (
        <AppText variant="label">{t('signIn.password.hint', { hint: passwordHint })}</AppText>
      ) : null}
      <RequestBanner {...submission} />
      <AppText variant="caption" color="textSecondary">
        {t('signIn.password.note')}
      </AppText>
    </StepLayout>
  )
}
