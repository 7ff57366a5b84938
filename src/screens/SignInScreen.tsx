import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { useStore } from 'zustand'

import { Screen } from '@/components'
import { useServices } from '@/services/ServicesContext'
import { useTheme } from '@/theme'

import { CodeStep } from './signIn/CodeStep'
import { PasswordStep } from './signIn/PasswordStep'
import { PhoneStep } from './signIn/PhoneStep'

export function SignInScreen(): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { session, step } = useStore(useServices().auth.state)

  // The navigator replaces this screen once the account's data has loaded.
  if (session) {
    return (
      <Screen contentStyle={styles.centered}>
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} size="large" />
      </Screen>
    )
  }
  if (step?.state === 'awaitingCode') return <CodeStep step={step} />
  if (step?.state === 'awaitingPassword') return <PasswordStep step={step} />
  return <PhoneStep />
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
})
