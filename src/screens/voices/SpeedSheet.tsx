import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { BottomSheet, Chip, Section, type SheetProps } from '@/components'
import { formatRate, formatSpokenRate } from '@/features/voices/formatVoice'
import { selectActiveProfile } from '@/features/voices/voiceProfile'
import { useServices } from '@/services/ServicesContext'
import { SPACING, useIsLargeText } from '@/theme'

const PRESET_RATES = [0.5, 0.75, 0.9, 1, 1.1, 1.25, 1.5, 1.75, 2]

/** Offers presets and no slider, because each new speed makes a cloud voice synthesise again. */
export function SpeedSheet({ isVisible, onClose }: Omit<SheetProps, 'title'>): ReactElement {
  const { t, i18n } = useTranslation()
  const isLargeText = useIsLargeText()
  const { profiles } = useServices()
  const profile = useStore(profiles.state, selectActiveProfile)
  const rates = [...new Set([...PRESET_RATES, profile.rate])].sort(
    (first, second) => first - second
  )

  function selectRate(rate: number): void {
    profiles.update(profile.id, { rate })
    onClose()
  }

  return (
    <BottomSheet isVisible={isVisible} title={t('voices.speed')} onClose={onClose}>
      <Section note={t('voices.speedNote', { name: profile.name })}>
        <View role="radiogroup" aria-label={t('voices.speed')} style={styles.grid}>
          {rates.map((rate) => (
            <Chip
              key={rate}
              label={formatRate(rate, i18n.language)}
              spokenLabel={formatSpokenRate(t, rate)}
              isSelected={rate === profile.rate}
              onPress={() => selectRate(rate)}
              style={[styles.chip, isLargeText && styles.wideChip]}
            />
          ))}
        </View>
      </Section>
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: { flexBasis: '30%', flexGrow: 1, justifyContent: 'center' },
  wideChip: { flexBasis: '45%' },
})
