import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { BrandMark } from '@/assets/BrandMark'
import { AppText } from '@/components'
import { createThemedStyles, SPACING, useTheme } from '@/theme'

export function Introduction(): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles()

  return (
    <View style={styles.introduction}>
      <View style={styles.tile}>
        <BrandMark size={42} color={colors.onPrimary} />
      </View>
      <AppText role="heading" variant="display" maxFontSizeMultiplier={1.3}>
        {t('signIn.title')}
      </AppText>
      <AppText color="textSecondary">{t('signIn.description')}</AppText>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  introduction: { gap: SPACING.sm, paddingBottom: SPACING.lg },
  tile: {
    alignItems: 'center',
    backgroundColor: colors.primary,
    borderRadius: 16,
    height: 64,
    justifyContent: 'center',
    marginBottom: SPACING.lg,
    width: 64,
  },
}))
