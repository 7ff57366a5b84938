import { useNavigation } from '@react-navigation/native'
import HistoryIcon from 'lucide-react-native/icons/history'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { ConfirmSheet, EmptyState, IconButton, Screen, useSnackbar } from '@/components'
import { useAccountServices } from '@/services/ServicesContext'

import { HistoryList } from './history/HistoryList'

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const showSnackbar = useSnackbar()
  const { history } = useAccountServices()
  const hasEntries = useStore(history.state, ({ chats }) => chats.length > 0)
  const [isConfirmingClear, setIsConfirmingClear] = useState(false)

  function clearHistory(): void {
    history.clear()
    showSnackbar({ message: t('history.clear.done') })
  }

  if (!hasEntries) {
    return (
      <Screen title={t('common.tabs.History')}>
        <EmptyState
          icon={HistoryIcon}
          title={t('history.empty.title')}
          message={t('history.empty.message')}
          action={{
            label: t('history.empty.action'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Player' }),
          }}
        />
      </Screen>
    )
  }

  return (
    <Screen
      title={t('common.tabs.History')}
      isScrollable={false}
      action={
        <IconButton
          label={t('history.clear.action')}
          icon={Trash2}
          onPress={() => setIsConfirmingClear(true)}
        />
      }
    >
      <HistoryList />
      <ConfirmSheet
        isVisible={isConfirmingClear}
        title={t('history.clear.title')}
        message={t('history.clear.message')}
        confirmLabel={t('history.clear.action')}
        onConfirm={clearHistory}
        onClose={() => setIsConfirmingClear(false)}
      />
    </Screen>
  )
}
