import MoonStar from 'lucide-react-native/icons/moon-star'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { AppText, Icon, Touchable } from '@/components'
import { RADIUS } from '@/theme'

import { SleepTimerSheet } from './SleepTimerSheet'
import { useSleepRemainder } from './useSleepRemainder'

const MAX_REMAINDER_FONT_SCALE = 1.15

export function SleepTimerButton(): ReactElement {
  const { t } = useTranslation()
  const remainder = useSleepRemainder()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const label = remainder
    ? t('player.sleep.buttonOn', { remainder: remainder.spokenText })
    : t('player.sleep.buttonOff')

  return (
    <>
      <Touchable
        role="button"
        label={label}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <Icon icon={MoonStar} color={remainder ? 'primaryText' : 'text'} size={24} />
        {remainder && (
          <AppText
            variant="caption"
            weight="semiBold"
            color="primaryText"
            isTabular
            maxFontSizeMultiplier={MAX_REMAINDER_FONT_SCALE}
          >
            {remainder.shortText}
          </AppText>
        )}
      </Touchable>
      <SleepTimerSheet
        remainder={remainder}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: RADIUS.control, justifyContent: 'center' },
})
