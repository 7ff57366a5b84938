import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'

import { Card, ProgressBar, Row, Section } from '@/components'
import type { StatsSummary } from '@/features/stats/summary'
import { SourceAvatar } from '@/screens/shared/SourceAvatar'
import { useAccountServices } from '@/services/ServicesContext'
import { getTheme, SPACING, useTheme } from '@/theme'

type TopChatsProps = Pick<StatsSummary, 'topChats'>

export function TopChats({ topChats }: TopChatsProps): ReactElement | null {
  const { t } = useTranslation()
  const { isDark } = useTheme()
  const { sources, history } = useAccountServices()
  const historyChats = useStore(history.state, (state) => state.chats)
  const maxPostCount = topChats[0]?.posts
  if (maxPostCount === undefined) return null

  return (
    <Section title={t('stats.topChats')}>
      <Card>
        {topChats.map(({ chatId, posts }) => {
          const chat = sources.get(chatId) ?? historyChats.find((other) => other.chatId === chatId)
          const title = chat?.title ?? t('stats.unknownChat')
          return (
            <Row
              key={chatId}
              title={title}
              titleLineCount={1}
              value={t('common.postCount', { count: posts })}
              leading={<SourceAvatar chatId={chatId} title={title} size={32} />}
            >
              <ProgressBar
                label={null}
                progress={posts / maxPostCount}
                color={getTheme(isDark, chatId).colors.primary}
                style={styles.bar}
              />
            </Row>
          )
        })}
      </Card>
    </Section>
  )
}

const styles = StyleSheet.create({
  bar: { marginTop: SPACING.xs + 2 },
})
