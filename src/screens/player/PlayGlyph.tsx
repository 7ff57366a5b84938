import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import type { ReactElement } from 'react'
import { ActivityIndicator } from 'react-native'

import { Icon } from '@/components'
import { useTheme, type ColorName } from '@/theme'

import type { PlayControl } from './useTransport'

const LARGE_SPINNER_MIN_SIZE = 30

type PlayGlyphProps = { control: PlayControl; color: ColorName; size: number }

export function PlayGlyph({ control, color, size }: PlayGlyphProps): ReactElement {
  const { colors } = useTheme()
  if (control.isLoading) {
    const spinnerSize = size >= LARGE_SPINNER_MIN_SIZE ? 'large' : 'small'
    return <ActivityIndicator aria-hidden color={colors[color]} size={spinnerSize} />
  }
  return <Icon icon={control.isPlaying ? Pause : Play} color={color} size={size} isFilled />
}
