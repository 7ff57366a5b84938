import ExternalLink from 'lucide-react-native/icons/external-link'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Banner, Button, TextField } from '@/components'
import { formatPhone, parseCode } from '@/features/auth/signInInput'
import type { SignInStep } from '@/features/auth/types'
import { useServices } from '@/services/ServicesContext'

import { CodeInput } from './CodeInput'
import { getFieldError } from './errorMessages'
import { RequestBanner } from './RequestBanner'
import { StepLayout } from './StepLayout'
import { useSignInRequest } from './useSignInRequest'

type CodeStepProps = { step: Extract<SignInStep, { state: 'awaitingCode' }> }

export function CodeStep({ step }: CodeStepProps): ReactElement {
  const { phone, codeLength, delivery, emailPattern, fragmentUrl } = step
  const { t } = useTranslation()
  const { auth, platform } = useServices()
  const [code, setCode] = useState('')
  const submission = useSignInRequest('code', phone, auth.submitCode)
  const resend = useSignInRequest('phone', phone, auth.resendCode)
  const isComplete = codeLength ? code.length === codeLength : code.trim() !== ''

  function changeCode(text: string): void {
    // A digit typed after a refused code starts a new code.
    const isRetyping = codeLength && submission.errorCode === 'codeInvalid' && text.startsWith(code)
    const input = isRetyping ? text.slice(code.length) : text
    const nextCode = codeLength ? parseCode(input, codeLength) : input
    if (nextCode === code) return
    setCode(nextCode)
    resend.reset()
    submission.reset()
    if (nextCode.length === codeLength) submission.send(nextCode)
  }

  function submitCode(): void {
    if (isComplete) submission.send(code.trim())
  }

  function resendCode(): void {
    setCode('')
    submission.reset()
    resend.send()
  }

  const inputProps = {
    label: t('signIn.code.label'),
    value: code,
    error: getFieldError(t, submission.errorCode),
    onChangeText: changeCode,
    onSubmitEditing: submitCode,
  }

  return (
    <StepLayout
      title={t('signIn.code.title')}
      description={t(`signIn.code.delivery.${delivery}`, {
        phone: formatPhone(phone).replaceAll(' ', '\u00a0'),
        email: emailPattern,
      })}
      canSubmit={isComplete && submission.waitSec === 0}
      isSubmitting={submission.isPending}
      onSubmit={submitCode}
    >
      {codeLength ? (
        <CodeInput {...inputProps} length={codeLength} />
      ) : (
        <TextField {...inputProps} autoFocus autoCapitalize="none" autoCorrect={false} />
      )}
      <RequestBanner {...(submission.errorCode || submission.waitSec ? submission : resend)} />
      {resend.isSuccess && <Banner tone="info" message={t('signIn.code.resent')} />}
      {fragmentUrl?.startsWith('https://') && (
        <Button
          label={t('signIn.code.openFragment')}
          variant="tonal"
          icon={ExternalLink}
          onPress={() =>
            void platform.system.openUrl(fragmentUrl).catch(platform.crashReporter.reportError)
          }
        />
      )}
      <View style={styles.links}>
        <Button
          label={t('signIn.code.resend')}
          variant="text"
          isBusy={resend.isPending}
          isDisabled={resend.waitSec > 0 || submission.isPending}
          onPress={resendCode}
        />
        <Button label={t('signIn.code.changeNumber')} variant="text" onPress={auth.cancelSignIn} />
      </View>
    </StepLayout>
  )
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
})
