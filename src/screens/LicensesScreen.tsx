import { useNavigation } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { AppText, BottomSheet, CardItem, LIST_CONTENT_STYLE, Row, Screen } from '@/components'
import licenses from '@/features/settings/licenses.json'
import { SPACING } from '@/theme'

type Package = (typeof licenses.packages)[number]

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [openedPackage, setOpenedPackage] = useState<Package | null>(null)
  const { packages, paragraphs } = licenses

  return (
    <Screen title={t('settings.licenses.title')} onBack={navigation.goBack} isScrollable={false}>
      <FlashList
        data={packages}
        keyExtractor={(item) => item.name}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListHeaderComponent={
          <AppText color="textSecondary" style={styles.introduction}>
            {t('settings.licenses.introduction')}
          </AppText>
        }
        renderItem={({ item, index }) => (
          <CardItem isFirst={index === 0} isLast={index === packages.length - 1}>
            <Row
              title={item.name}
              subtitle={item.license}
              hasChevron
              onPress={item.paragraphIndexes.length > 0 ? () => setOpenedPackage(item) : undefined}
            />
          </CardItem>
        )}
      />
      <BottomSheet
        isVisible={openedPackage !== null}
        title={openedPackage?.name ?? ''}
        onClose={() => setOpenedPackage(null)}
      >
        {openedPackage?.paragraphIndexes.map((paragraphIndex, index) => (
          <AppText
            key={index}
            variant="caption"
            accessibilityLanguage="en"
            style={styles.paragraph}
          >
            {paragraphs[paragraphIndex]}
          </AppText>
        ))}
      </BottomSheet>
    </Screen>
  )
}

const styles = StyleSheet.create({
  introduction: { paddingBottom: SPACING.lg, paddingHorizontal: SPACING.xs },
  paragraph: { paddingHorizontal: SPACING.xs },
})
