import { useEffect, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { BackHandler, Platform, StyleSheet, View } from 'react-native'

import { AppText, Button, Screen, useAnnouncement } from '@/components'
import { useServices } from '@/services/ServicesContext'
import { SPACING } from '@/theme'

type StepLayoutProps = {
  title: string
  description: string
  canSubmit: boolean
  isSubmitting: boolean
  onSubmit(): void
  children: ReactNode
}

/** The frame of the code and password steps. Going back returns to the phone number. */
export function StepLayout(props: StepLayoutProps): ReactElement {
  const { title, description, canSubmit, isSubmitting, onSubmit, children } = props
  const { t } = useTranslation()
  const { cancelSignIn } = useServices().auth
  useAnnouncement(title)

  useEffect(() => {
    if (Platform.OS !== 'android') return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      cancelSignIn()
      return true
    })
    return () => subscription.remove()
  }, [cancelSignIn])

  return (
    <Screen
      onBack={cancelSignIn}
      contentStyle={styles.content}
      footer={
        <Button
          label={t('signIn.continue')}
          isDisabled={!canSubmit}
          isBusy={isSubmitting}
          onPress={onSubmit}
          style={styles.button}
        />
      }
    >
      <View style={styles.heading}>
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        <AppText color="textSecondary">{description}</AppText>
      </View>
      {children}
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.xl },
  heading: { gap: SPACING.sm, paddingBottom: SPACING.sm, paddingTop: SPACING.lg },
  button: { marginHorizontal: SPACING.sm },
})
