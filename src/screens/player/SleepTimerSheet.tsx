import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { AppText, BottomSheet, Chip, SegmentedControl, Stepper } from '@/components'
import { useSleepLimit } from '@/screens/modes/useSleepLimit'
import { SPACING } from '@/theme'

import type { SleepRemainder } from './useSleepRemainder'

type SleepTimerSheetProps = {
  remainder: SleepRemainder | null
  isVisible: boolean
  onClose(): void
}

export function SleepTimerSheet({ remainder, ...sheetProps }: SleepTimerSheetProps): ReactElement {
  const { t } = useTranslation()
  const { kindControl, range, presets } = useSleepLimit()

  function getNote(): string {
    if (!remainder) return t('player.sleep.offNote')
    return t(remainder.isRunning ? 'player.sleep.runningNote' : 'player.sleep.readyNote')
  }

  return (
    <BottomSheet {...sheetProps} title={t('modes.sleep.title')}>
      <View style={styles.remainder}>
        <AppText
          variant="display"
          color={remainder ? 'primaryText' : 'textSecondary'}
          isCentered
          isTabular
          maxFontSizeMultiplier={1.3}
          accessibilityLabel={remainder?.spokenText}
        >
          {remainder?.text ?? t('common.off')}
        </AppText>
        <AppText variant="label" weight="regular" color="textSecondary" isCentered>
          {getNote()}
        </AppText>
      </View>
      <SegmentedControl {...kindControl} />
      {range && (
        <>
          <View role="radiogroup" aria-label={range.label} style={styles.presets}>
            {presets.map((value) => (
              <Chip
                key={value}
                label={range.formatValue(value)}
                spokenLabel={range.formatSpokenValue(value)}
                isSelected={value === range.value}
                onPress={() => range.onChange(value)}
                style={styles.preset}
              />
            ))}
          </View>
          <Stepper {...range} />
        </>
      )}
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  remainder: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  preset: { flexGrow: 1, paddingHorizontal: SPACING.sm },
})
