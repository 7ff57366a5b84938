import { useContext, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'

import { Banner, ScreenFocusContext } from '@/components'
import { MiniPlayer } from '@/screens/player/MiniPlayer'
import { useServices } from '@/services/ServicesContext'
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme'

type DockProps = { hasMiniPlayer: boolean }

/** What stands at the bottom of every screen: the storage warning and the mini player. */
export function Dock({ hasMiniPlayer }: DockProps): ReactElement {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const isFocused = useContext(ScreenFocusContext)
  const hasWriteFailure = useStore(useServices().storageStatus, (status) => status.hasWriteFailure)

  return (
    <View style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
      <View style={styles.column}>
        {hasWriteFailure && isFocused && (
          <Banner tone="danger" message={t('common.storageFailed')} style={styles.banner} />
        )}
        {hasMiniPlayer && <MiniPlayer />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', maxWidth: MAX_CONTENT_WIDTH, width: '100%' },
  banner: { margin: SPACING.sm },
})
