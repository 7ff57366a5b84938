import { useNavigation } from '@react-navigation/native'
import ListMusic from 'lucide-react-native/icons/list-music'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { StyleProp, ViewStyle } from 'react-native'

import { Chip } from '@/components'
import { useFormatter } from '@/i18n/useFormatter'
import { useScreenStore } from '@/screens/shared/useScreenStore'
import { useAccountServices } from '@/services/ServicesContext'

type QueueButtonProps = { style?: StyleProp<ViewStyle> }

export function QueueButton({ style }: QueueButtonProps): ReactElement {
  const { t } = useTranslation()
  const { formatNumber } = useFormatter()
  const navigation = useNavigation()
  const count = useScreenStore(useAccountServices().posts.state, (state) => state.queuedCount)

  return (
    <Chip
      label={formatNumber(count)}
      spokenLabel={t('player.queue', { count })}
      icon={ListMusic}
      onPress={() => navigation.navigate('UpNext')}
      style={style}
    />
  )
}
