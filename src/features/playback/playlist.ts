import type { StoreApi } from 'zustand/vanilla'

import type { Post } from '@/api/generated'
import { getPostKey, isQueued, type PostStore } from '@/features/posts/types'
import type { SourceStore } from '@/features/sources/types'
import type { ScriptBuilder } from '@/features/speech/types'
import {
  NO_UPCOMING_SPEECH,
  type SpeechRequest,
  type UpcomingSpeech,
} from '@/features/voices/types'
import type { AccountContext } from '@/services/context'
import { createEmitter, type Subscribable } from '@/utils/emitter'

import { findPostOutsideChat, getPostAt, type Queue } from './playOrder'
import { INITIAL_POSITION, isSamePost, moveAnchor, type Position } from './position'
import { createReplayStack } from './replayStack'
import {
  findSegmentIndex,
  getSpokenSegmentCount,
  getTextOffset,
  remapSegmentIndex,
  type Track,
} from './track'
import type { PlaylistState } from './types'

export type PlaylistDependencies = AccountContext & {
  posts: PostStore
  sources: SourceStore
  scriptBuilder: ScriptBuilder
}

/** Decides which post is loaded. It makes no sound. A move takes effect at the next `reload`. */
export interface Playlist {
  /** Emits when the queue has changed, after which `isStale` can be true. */
  changes: Subscribable<void>
  getTrack(): Track | null
  /** The post that plays after the loaded one. */
  getNextPost(): Post | null
  /** Does a short part of the work of `getUpcomingSpeech`. Returns true if none remains. */
  prepareUpcomingSpeech(): boolean
  getUpcomingSpeech(): UpcomingSpeech
  getSpeechRequest(): SpeechRequest | null
  /** Whether the loaded post was edited, or another post should be loaded. */
  isStale(): boolean
  /** Loads the post that is due. The same post gets a fresh script and keeps its sentence. */
  reload(): void
  updateTrack(changes: Partial<Pick<Track, 'segmentIndex' | 'listenedMs' | 'isFullPost'>>): void
  /** Records that the loaded post has started to sound. */
  markPlaying(): void
  moveToPost(post: Post): void
  /** Leaves the loaded post, which must no longer be queued. */
  moveForward(): void
  /** Returns false if no post has finished yet. */
  moveBack(): boolean
  moveOutOfChat(chatId: number): void
}

export function createPlaylist(
  dependencies: PlaylistDependencies,
  position: StoreApi<Position>,
  publish: (state: PlaylistState) => void
): Playlist {
  const { posts, sources, scriptBuilder, readingRules } = dependencies
  const changes = createEmitter<void>()
  const replays = createReplayStack(dependencies, changes.emit)
  let track: Track | null = null
  let lastSpokenPost: Post | null = null

  posts.state.subscribe(() => changes.emit())
  sources.state.subscribe(() => changes.emit())

  function getQueue(): Queue {
    return {
      selected: sources.state.getState().selected,
      queues: posts.state.getState().queues,
      anchor: position.getState().anchor,
    }
  }

  function getDuePost(): Post | null {
    return replays.getReplay(0) ?? getPostAt(getQueue(), 0)
  }

  function getNextPost(): Post | null {
    return replays.getReplay(1) ?? getPostAt(getQueue(), track?.isReplay ? 0 : 1)
  }

  function getNextChatPost(): Post | null {
    return track && findPostOutsideChat(getQueue(), track.post.chatId)
  }

  function isSenderDue(post: Post, previousPost: Post | null): boolean {
    const isSameSender = previousPost?.chatId === post.chatId && previousPost.sender === post.sender
    return readingRules.getState().senderMode === 'always' || !isSameSender
  }

  function buildTrack(post: Post, includesSender: boolean): Track {
    const script = scriptBuilder.buildScript(post, { includesSender })
    const isReplay = !isQueued(posts.get(getPostKey(post)))
    const saved = position.getState()
    const progress = !isReplay && isSamePost(saved.anchor, post) ? saved : INITIAL_POSITION
    return {
      ...script,
      post,
      includesSender,
      isReplay,
      isFullPost: isReplay || progress.isFullPost,
      segmentIndex: findSegmentIndex(script.segments, progress.textOffset),
      listenedMs: progress.listenedMs,
    }
  }

  function buildDueTrack(): Track | null {
    const post = getDuePost()
    if (!post) return null
    if (!track || !isSamePost(track.post, post)) {
      return buildTrack(post, isSenderDue(post, lastSpokenPost))
    }
    const rebuilt = buildTrack(post, track.includesSender || isSenderDue(post, post))
    const segmentIndex = remapSegmentIndex(track, rebuilt.segments)
    return { ...rebuilt, segmentIndex, listenedMs: track.listenedMs }
  }

  function discardSilentPost({ post }: Track): void {
    if (replays.getReplay(0)) replays.setReplay(null)
    else posts.update(getPostKey(post), { status: 'excluded', exclusionReason: 'noSpeech' })
  }

  function reload(): void {
    let dueTrack = buildDueTrack()
    while (dueTrack?.segments.length === 0) {
      discardSilentPost(dueTrack)
      dueTrack = buildDueTrack()
    }

    const previousPost = track?.post
    track = dueTrack
    if (previousPost && !isSamePost(previousPost, track?.post ?? null)) {
      const key = getPostKey(previousPost)
      if (posts.get(key)?.status === 'playing') posts.update(key, { status: 'queued' })
    }
    if (!track) {
      lastSpokenPost = null
      position.setState(INITIAL_POSITION, true)
    } else if (!track.isReplay && position.getState().anchor) {
      setAnchor(track.post)
    }
    publishState()
  }

  function setAnchor(post: Post): void {
    position.setState(moveAnchor(position.getState(), post), true)
  }

  function countSpokenSegments(countedTrack: Track): number {
    return getSpokenSegmentCount(countedTrack, readingRules.getState().isHeadlinesOnly)
  }

  function publishState(): void {
    const { anchor, finishedCount } = position.getState()
    publish({
      post: track?.post ?? null,
      segments: track?.segments ?? [],
      spokenSegmentCount: track ? countSpokenSegments(track) : 0,
      segmentIndex: track?.segmentIndex ?? 0,
      isReplay: track?.isReplay ?? false,
      anchor,
      finishedCount,
    })
  }

  function buildSpeechRequest(requestedTrack: Track): SpeechRequest {
    const { post, segments, segmentIndex } = requestedTrack
    return {
      segments: segments.slice(0, countSpokenSegments(requestedTrack)),
      startIndex: segmentIndex,
      requiresDeviceVoice: post.isProtected || sources.get(post.chatId)?.isProtected === true,
      isEphemeral: post.expiresAt !== null,
    }
  }

  function buildFollowingRequest(post: Post | null): SpeechRequest | null {
    return post && buildSpeechRequest(buildTrack(post, isSenderDue(post, track?.post ?? null)))
  }

  function getSpeechRequest(): SpeechRequest | null {
    return track && buildSpeechRequest(track)
  }

  return {
    changes,
    reload,
    getNextPost,
    getSpeechRequest,
    getTrack: () => track,
    prepareUpcomingSpeech: () =>
      [getNextPost(), getNextChatPost()].every(
        (post) => !post || scriptBuilder.prepareScript(post)
      ),
    getUpcomingSpeech() {
      if (!track) return NO_UPCOMING_SPEECH
      return {
        play: getSpeechRequest(),
        next: buildFollowingRequest(getNextPost()),
        nextChat: buildFollowingRequest(getNextChatPost()),
      }
    },
    isStale() {
      const post = getDuePost()
      return !isSamePost(post, track?.post ?? null) || post?.text !== track?.post.text
    },
    updateTrack(trackChanges) {
      if (!track) return
      track = { ...track, ...trackChanges }
      if (!track.isReplay) {
        const { listenedMs, isFullPost } = track
        const textOffset = getTextOffset(track)
        const anchored = moveAnchor(position.getState(), track.post)
        position.setState({ ...anchored, textOffset, listenedMs, isFullPost })
      }
      publishState()
    },
    markPlaying() {
      if (!track) return
      lastSpokenPost = track.post
      const key = getPostKey(track.post)
      if (posts.get(key)?.status === 'queued') posts.update(key, { status: 'playing' })
    },
    moveToPost(post) {
      const isPostQueued = isQueued(posts.get(getPostKey(post)))
      replays.setReplay(isPostQueued ? null : post)
      if (isPostQueued) setAnchor(post)
    },
    moveForward() {
      if (!track) return
      if (!track.isReplay) {
        setAnchor(track.post)
        position.setState({ finishedCount: position.getState().finishedCount + 1 })
      }
      replays.addFinished(track.post)
      // The same post can be due again as a replay, and must then start from its beginning.
      track = null
    },
    moveBack() {
      const post = replays.replayLastFinished()
      // The queue continues after a skipped post, so that Previous undoes a skip-channel.
      if (post && posts.get(getPostKey(post))?.status === 'skipped') setAnchor(post)
      return post !== null
    },
    moveOutOfChat(chatId) {
      replays.setReplay(null)
      const post = findPostOutsideChat(getQueue(), chatId)
      if (post) setAnchor(post)
    },
  }
}
