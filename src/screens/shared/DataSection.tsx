import LogOut from 'lucide-react-native/icons/log-out'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Card, ConfirmSheet, Row, useSnackbar } from '@/components'
import { useServices } from '@/services/ServicesContext'
import { SPACING } from '@/theme'

const OPERATIONS = [
  { name: 'signOut', icon: LogOut },
  { name: 'deleteAllData', icon: Trash2 },
] as const

type OperationName = (typeof OPERATIONS)[number]['name']

export function DataSection(): ReactElement {
  const { t } = useTranslation()
  const services = useServices()
  const showSnackbar = useSnackbar()
  const [pendingOperation, setPendingOperation] = useState<OperationName | null>(null)

  function runOperation(name: OperationName): void {
    services[name]().catch((error: unknown) => {
      services.platform.crashReporter.reportError(error)
      showSnackbar({ message: t(`settings.${name}.failed`) })
    })
  }

  return (
    <>
      <Card style={styles.card}>
        {OPERATIONS.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            title={t(`settings.${name}.action`)}
            isDanger
            onPress={() => setPendingOperation(name)}
          />
        ))}
      </Card>
      {OPERATIONS.map(({ name }) => (
        <ConfirmSheet
          key={name}
          isVisible={pendingOperation === name}
          title={t(`settings.${name}.title`)}
          message={t(`settings.${name}.message`)}
          confirmLabel={t(`settings.${name}.action`)}
          onConfirm={() => runOperation(name)}
          onClose={() => setPendingOperation(null)}
        />
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.sm },
})
