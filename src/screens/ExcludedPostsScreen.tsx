import { useNavigation } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import Funnel from 'lucide-react-native/icons/funnel'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { AppText, EmptyState, IconButton, LIST_CONTENT_STYLE, Screen } from '@/components'
import { getPostKey } from '@/features/posts/types'
import { useExcludedPosts } from '@/features/speech/exclusions/useExcludedPosts'
import { SPACING } from '@/theme'

import { ExcludedPostRow } from './upNext/ExcludedPostRow'

export function ExcludedPostsScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const excludedPosts = useExcludedPosts()
  const isEmpty = excludedPosts.length === 0
  const rulesAction = {
    label: t('rules.title'),
    onPress: () => navigation.navigate('ReadingRules', undefined, { pop: true }),
  }

  return (
    <Screen
      title={t('upNext.excluded.title')}
      onBack={navigation.goBack}
      action={!isEmpty && <IconButton {...rulesAction} icon={SlidersHorizontal} />}
      isScrollable={isEmpty}
    >
      {isEmpty ? (
        <EmptyState
          icon={Funnel}
          title={t('upNext.excluded.emptyTitle')}
          message={t('upNext.excluded.emptyMessage')}
          action={rulesAction}
        />
      ) : (
        <FlashList
          data={excludedPosts}
          keyExtractor={getPostKey}
          contentContainerStyle={LIST_CONTENT_STYLE}
          ListHeaderComponent={
            <AppText variant="caption" color="textSecondary" style={styles.note}>
              {t('upNext.excluded.note')}
            </AppText>
          }
          renderItem={({ item, index }) => (
            <ExcludedPostRow
              post={item}
              isFirst={index === 0}
              isLast={index === excludedPosts.length - 1}
            />
          )}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  note: { paddingBottom: SPACING.md, paddingHorizontal: SPACING.xs },
})
