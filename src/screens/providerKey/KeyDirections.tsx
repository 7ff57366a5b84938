import ExternalLink from 'lucide-react-native/icons/external-link'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { AppText, Button, Card, Section } from '@/components'
import type { CloudEngineId } from '@/features/voices/types'
import { useServices } from '@/services/ServicesContext'
import { SPACING } from '@/theme'

import { useCharacterUsageText } from '../voices/useCharacterUsageText'

const CONSOLE_URLS: Record<CloudEngineId, string> = {
  cloudA: 'https://console.cloud.google.com/apis/library/texttospeech.googleapis.com',
  cloudB: 'https://portal.azure.com/#create/Microsoft.CognitiveServicesSpeechServices',
}
const STEPS = ['step1', 'step2', 'step3'] as const

type KeyDirectionsProps = { engine: CloudEngineId }

export function KeyDirections({ engine }: KeyDirectionsProps): ReactElement {
  const { t } = useTranslation()
  const { system, crashReporter } = useServices().platform
  const usage = useCharacterUsageText(engine)

  return (
    <>
      <Section title={t('voices.key.directions')}>
        <Card isPadded style={styles.card}>
          {STEPS.map((step, index) => (
            <View key={step} accessible style={styles.step}>
              <AppText weight="semiBold" color="primaryText" isTabular>
                {index + 1}
              </AppText>
              <AppText style={styles.stepText}>{t(`voices.key.${engine}.${step}`)}</AppText>
            </View>
          ))}
          <Button
            label={t(`voices.key.${engine}.openConsole`)}
            icon={ExternalLink}
            variant="tonal"
            onPress={() =>
              void system.openUrl(CONSOLE_URLS[engine]).catch(crashReporter.reportError)
            }
          />
        </Card>
      </Section>
      <Section title={t('voices.key.cost')} note={t('voices.key.usageNote')}>
        <Card isPadded style={styles.card}>
          <AppText weight="semiBold" isTabular>
            {usage}
          </AppText>
          <AppText color="textSecondary">{t(`voices.key.${engine}.cost`)}</AppText>
        </Card>
      </Section>
    </>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  step: { flexDirection: 'row', gap: SPACING.md },
  stepText: { flex: 1 },
})
