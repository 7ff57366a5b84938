import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { getErrorCode } from '@/api/ApiError'
import { Banner, Button, Card, Row, Section, SheetMessage, useCloseSheet } from '@/components'
import { RECENT_PERIOD_MS } from '@/features/sources/largeBacklogs'
import type { Source } from '@/features/sources/types'
import { useAccountServices, useServices } from '@/services/ServicesContext'

import { SourceAvatar } from '../shared/SourceAvatar'
import { getRequestError } from './errorMessages'

const MAX_LISTED_SOURCES = 4

type BacklogOfferProps = { backlogs: readonly Source[]; onDone(): void }

/** A sheet's content: offers to start `backlogs` from the last day, before anything is fetched. */
export function BacklogOffer({ backlogs, onDone }: BacklogOfferProps): ReactElement {
  const { t } = useTranslation()
  const { modeSettings, platform } = useServices()
  const { sync } = useAccountServices()
  const marksRead = useStore(modeSettings, (settings) => settings.markRead)
  const closeSheet = useCloseSheet()
  const { mutate, isPending, error } = useMutation({
    mutationFn: () =>
      sync.skipPostsBefore(
        backlogs.map(({ chatId }) => chatId),
        platform.clock.getTimeMs() - RECENT_PERIOD_MS
      ),
  })
  const unlistedCount = backlogs.length - MAX_LISTED_SOURCES

  return (
    <>
      <SheetMessage>{t('sources.backlog.message')}</SheetMessage>
      <Section note={marksRead ? t('sources.backlog.readNote') : undefined}>
        <Card>
          {backlogs.slice(0, MAX_LISTED_SOURCES).map(({ chatId, title, unread }) => (
            <Row
              key={chatId}
              title={title}
              titleLineCount={1}
              subtitle={t('sources.unread', { count: unread })}
              leading={<SourceAvatar chatId={chatId} title={title} size={40} />}
            />
          ))}
          {unlistedCount > 0 && <Row title={t('sources.backlog.more', { total: unlistedCount })} />}
        </Card>
      </Section>
      {error && <Banner tone="danger" message={getRequestError(t, getErrorCode(error))} />}
      <Button
        label={t('sources.backlog.recent')}
        isBusy={isPending}
        onPress={() => mutate(undefined, { onSuccess: () => closeSheet(onDone) })}
      />
      <Button
        label={t('sources.backlog.all')}
        variant="plain"
        isDisabled={isPending}
        onPress={() => closeSheet(onDone)}
      />
    </>
  )
}
