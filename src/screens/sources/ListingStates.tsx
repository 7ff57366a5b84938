import RadioTower from 'lucide-react-native/icons/radio-tower'
import SearchX from 'lucide-react-native/icons/search-x'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Banner, EmptyState, ErrorState, SkeletonBlock, SkeletonRows } from '@/components'
import { useAccountServices } from '@/services/ServicesContext'
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/theme'

import { useScreenStore } from '../shared/useScreenStore'
import { getRequestError } from './errorMessages'
import type { Listing } from './useListing'

type ListingProps = { listing: Listing }

/** Fills the screen while there is no chat to show. */
export function EmptyListing({ listing }: ListingProps): ReactElement {
  const { t } = useTranslation()
  const errorCode = listing.isOffline ? 'network' : listing.errorCode
  const refresh = (): void => void listing.refresh()

  if (listing.isLoading) {
    return (
      <>
        <View style={styles.searchSkeleton}>
          <SkeletonBlock height={MIN_TARGET_SIZE} radius={RADIUS.control} />
        </View>
        <SkeletonRows rowCount={8} lineCount={2} hasAvatar />
      </>
    )
  }
  if (errorCode) {
    return (
      <ErrorState
        icon={listing.isOffline ? WifiOff : undefined}
        title={t('sources.loadFailed')}
        message={getRequestError(t, errorCode)}
        onRetry={refresh}
      />
    )
  }
  return (
    <EmptyState
      icon={RadioTower}
      title={t('sources.empty.title')}
      message={t('sources.empty.message')}
      action={{ label: t('sources.empty.refresh'), onPress: refresh }}
    />
  )
}

type NoMatchesProps = { onClear(): void }

export function NoMatches({ onClear }: NoMatchesProps): ReactElement {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon={SearchX}
      title={t('sources.empty.title')}
      message={t('common.noMatches')}
      action={{ label: t('sources.showAll'), onPress: onClear }}
    />
  )
}

/** Says why the chats on screen may be out of date, or why reactions are not being sent. */
export function ListingBanners({ listing }: ListingProps): ReactElement | null {
  const { t } = useTranslation()
  const { outbox } = useAccountServices()
  const isAccountFrozen = useScreenStore(outbox.state, (state) => state.isAccountFrozen)
  const { isOffline, errorCode } = listing
  if (!isOffline && !errorCode && !isAccountFrozen) return null

  return (
    <View style={styles.banners}>
      {isOffline && <Banner tone="warning" icon={WifiOff} message={t('sources.offline')} />}
      {!isOffline && errorCode && (
        <Banner
          tone="warning"
          message={getRequestError(t, errorCode)}
          action={{ label: t('common.retry'), onPress: () => void listing.refresh() }}
        />
      )}
      {isAccountFrozen && <Banner tone="danger" message={t('sources.accountFrozen')} />}
    </View>
  )
}

const styles = StyleSheet.create({
  // The margin stands in for the section header, so that the rows load where their skeleton was.
  searchSkeleton: { marginBottom: 32 },
  banners: { gap: SPACING.sm, paddingTop: SPACING.md },
})
