import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native'
import { useEffect, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmSheet } from '@/components'

type FormExitProps = { isDirty: boolean; isSaved: boolean }

/** Closes a pushed screen once its form is saved, and asks before going back discards changes. */
export function FormExit({ isDirty, isSaved }: FormExitProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
  usePreventRemove(isDirty && !isSaved, ({ data }) => setBlockedAction(data.action))

  // Going back must follow the render in which `usePreventRemove` stops blocking.
  useEffect(() => {
    if (isSaved) navigation.goBack()
  }, [isSaved, navigation])

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  )
}
