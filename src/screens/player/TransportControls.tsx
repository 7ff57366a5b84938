import ChevronsRight from 'lucide-react-native/icons/chevrons-right'
import SkipBack from 'lucide-react-native/icons/skip-back'
import SkipForward from 'lucide-react-native/icons/skip-forward'
import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components'
import { MIN_TARGET_SIZE, SPACING } from '@/theme'

import { usePlayerLayout } from './layout'
import { PlayButton } from './PlayButton'
import { SleepTimerButton } from './SleepTimerButton'
import { useTransportAction } from './useTransport'

const REGULAR_SIZES = { play: 92, skip: 64 }
const COMPACT_SIZES = { play: 68, skip: 52 }

type TransportControlsProps = { hasPost: boolean }

export const TransportControls = memo(function TransportControls({
  hasPost,
}: TransportControlsProps): ReactElement {
  const getAction = useTransportAction()
  const sizes = usePlayerLayout().isCompact ? COMPACT_SIZES : REGULAR_SIZES
  const skipProps = {
    variant: 'tonal',
    size: sizes.skip,
    iconSize: 26,
    isIconFilled: true,
  } as const

  return (
    <View style={styles.controls}>
      <SleepTimerButton />
      {hasPost && <IconButton {...getAction('previous')} {...skipProps} icon={SkipBack} />}
      <PlayButton size={sizes.play} />
      {hasPost && <IconButton {...getAction('next')} {...skipProps} icon={SkipForward} />}
      <View style={styles.endSlot}>
        {hasPost && <IconButton {...getAction('skipChannel')} icon={ChevronsRight} iconSize={26} />}
      </View>
    </View>
  )
})

const styles = StyleSheet.create({
  controls: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
  },
  endSlot: { width: MIN_TARGET_SIZE },
})
