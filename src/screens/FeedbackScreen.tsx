import { zodResolver } from '@hookform/resolvers/zod'
import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { type ReactElement } from 'react'
import { useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { getErrorCode } from '@/api/ApiError'
import { Banner, Button, Screen, ScrollIntoView, TextField, useSnackbar } from '@/components'
import {
  feedbackFormSchema,
  MESSAGE_MAX_LENGTH,
  sendFeedback,
  type Feedback,
} from '@/features/settings/feedback'
import { useAccountServices, useServices } from '@/services/ServicesContext'

import { FormExit } from './shared/FormExit'

const EXPLAINED_ERROR_CODES = [
  'network',
  'rateLimited',
  'feedbackDisabled',
  'invalidRequest',
] as const
const OFFLINE_STYLE = { tone: 'warning', icon: WifiOff } as const

export function FeedbackScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const showSnackbar = useSnackbar()
  const services = useServices()
  const { session } = useAccountServices()
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(feedbackFormSchema),
    defaultValues: { message: '', replyTo: '' },
  })
  const { field: message, fieldState: messageState } = useController({ control, name: 'message' })
  const { field: replyTo, fieldState: replyToState } = useController({ control, name: 'replyTo' })
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: (feedback: Feedback) => sendFeedback(services, session, feedback),
    onSuccess: () => showSnackbar({ message: t('feedback.sent') }),
  })

  function submitForm(): void {
    if (!isPending) void handleSubmit((feedback) => mutate(feedback))()
  }

  const errorKey = EXPLAINED_ERROR_CODES.find((code) => code === getErrorCode(error)) ?? 'other'
  const messageErrorKey = messageState.error?.type === 'too_big' ? 'messageTooLong' : 'messageEmpty'

  return (
    <Screen
      title={t('feedback.title')}
      onBack={navigation.goBack}
      footer={<Button label={t('feedback.send')} isBusy={isPending} onPress={submitForm} />}
    >
      {error && (
        <ScrollIntoView>
          <Banner
            {...(errorKey === 'network' ? OFFLINE_STYLE : { tone: 'danger' })}
            message={t(`feedback.errors.${errorKey}`)}
          />
        </ScrollIntoView>
      )}
      <TextField
        label={t('feedback.message')}
        hint={t('feedback.messageHint')}
        error={
          messageState.error &&
          t(`feedback.errors.${messageErrorKey}`, { maxLength: MESSAGE_MAX_LENGTH })
        }
        value={message.value}
        onChangeText={message.onChange}
        multiline
      />
      <TextField
        label={t('feedback.replyTo')}
        hint={t('feedback.replyToHint')}
        error={replyToState.error && t('feedback.errors.replyToInvalid')}
        value={replyTo.value}
        onChangeText={replyTo.onChange}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <FormExit isDirty={formState.isDirty} isSaved={isSuccess} />
    </Screen>
  )
}
