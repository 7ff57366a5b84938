import type { CountryCode } from 'libphonenumber-js/min'
import Languages from 'lucide-react-native/icons/languages'
import Lock from 'lucide-react-native/icons/lock'
import Server from 'lucide-react-native/icons/server'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useStore } from 'zustand'

import { AppText, Banner, Button, Icon, Screen, TextField, VerticalGradient } from '@/components'
import { getServerUrl } from '@/features/auth/serverUrl'
import { getDefaultCountry, parsePhone, splitPhone } from '@/features/auth/signInInput'
import { LOCALE_NAMES } from '@/i18n/locale'
import { useServices } from '@/services/ServicesContext'
import { SPACING, useTheme } from '@/theme'

import { LanguageSheet } from '../shared/LanguageSheet'
import { CountryPicker } from './CountryPicker'
import { getFieldError } from './errorMessages'
import { Introduction } from './Introduction'
import { RequestBanner } from './RequestBanner'
import { ServerSheet } from './ServerSheet'
import { useIsKeyboardVisible } from './useIsKeyboardVisible'
import { useSignInRequest } from './useSignInRequest'

const MAX_PHONE_LENGTH = 40
const TOP_PADDING_FRACTION = 0.08

export function PhoneStep(): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const isKeyboardVisible = useIsKeyboardVisible()
  const { height } = useWindowDimensions()
  const { appSettings, auth, platform } = useServices()
  const settings = useStore(appSettings)
  const endReason = useStore(auth.state, (state) => state.endReason)
  const [input, setInput] = useState(() =>
    splitPhone(
      auth.state.getState().lastPhone ?? '',
      getDefaultCountry(platform.deviceLocale.getCountryCode())
    )
  )
  const [inputError, setInputError] = useState<'phoneEmpty' | 'phoneInvalid' | null>(null)
  const [openSheet, setOpenSheet] = useState<'language' | 'server' | null>(null)
  const phone = parsePhone(input.text, input.country)
  const submission = useSignInRequest('phone', phone, auth.requestCode)
  const hasServer = getServerUrl(settings, platform.config) !== null

  function changeInput(text: string, country: CountryCode): void {
    setInput(splitPhone(text, country))
    setInputError(null)
    submission.reset()
  }

  function submitPhone(): void {
    if (!phone) setInputError(input.text.trim() ? 'phoneInvalid' : 'phoneEmpty')
    else if (!hasServer) setOpenSheet('server')
    else submission.send(phone)
  }

  return (
    <Screen
      backdrop={
        <VerticalGradient
          topColor={colors.primarySubtle}
          bottomColor={colors.background}
          endOffset={0.55}
        />
      }
      contentStyle={[styles.content, { paddingTop: height * TOP_PADDING_FRACTION }]}
      footer={
        <Button
          label={t('signIn.phone.send')}
          isBusy={submission.isPending}
          isDisabled={submission.waitSec > 0}
          onPress={submitPhone}
          style={styles.button}
        />
      }
    >
      {!isKeyboardVisible && <Introduction />}
      <TextField
        label={t('signIn.phone.label')}
        value={input.text}
        error={
          inputError ? t(`signIn.errors.${inputError}`) : getFieldError(t, submission.errorCode)
        }
        onChangeText={(text) => changeInput(text, input.country)}
        onSubmitEditing={submitPhone}
        autoComplete="tel"
        enterKeyHint="send"
        inputMode="tel"
        maxLength={MAX_PHONE_LENGTH}
        leading={
          <CountryPicker
            value={input.country}
            onChange={(country) => changeInput(input.text, country)}
          />
        }
      />
      <RequestBanner errorCode={submission.errorCode ?? endReason} waitSec={submission.waitSec} />
      {!hasServer && (
        <Banner
          tone="info"
          icon={Server}
          message={t('signIn.server.missing')}
          action={{ label: t('signIn.server.enter'), onPress: () => setOpenSheet('server') }}
        />
      )}
      <View style={styles.notice}>
        <Icon icon={Lock} color="textSecondary" size={16} />
        <AppText variant="caption" color="textSecondary" style={styles.noticeText}>
          {t('signIn.notice')}
        </AppText>
      </View>
      <View style={styles.settings}>
        <Button
          label={LOCALE_NAMES[settings.locale]}
          spokenLabel={t('signIn.languageLabel', { language: LOCALE_NAMES[settings.locale] })}
          variant="quiet"
          icon={Languages}
          onPress={() => setOpenSheet('language')}
        />
        <Button
          label={t('signIn.server.title')}
          variant="quiet"
          icon={Server}
          onPress={() => setOpenSheet('server')}
        />
      </View>
      <LanguageSheet isVisible={openSheet === 'language'} onClose={() => setOpenSheet(null)} />
      <ServerSheet isVisible={openSheet === 'server'} onClose={() => setOpenSheet(null)} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingBottom: 0, paddingHorizontal: SPACING.xl },
  button: { marginHorizontal: SPACING.sm },
  notice: { flexDirection: 'row', gap: SPACING.sm },
  noticeText: { flex: 1 },
  settings: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginTop: 'auto' },
})
