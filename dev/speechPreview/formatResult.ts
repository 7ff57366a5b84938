import type { PipelineResult } from './runPipeline'

export function formatResult(result: PipelineResult, isHeadlinesOnly: boolean): string {
  const { post, exclusionReason, segments, headlineSegmentCount } = result
  const spokenSegments = isHeadlinesOnly ? segments.slice(0, headlineSegmentCount) : segments
  return JSON.stringify({
    chatId: post.chatId,
    messageId: post.messageId,
    exclusionReason,
    segments: spokenSegments.map(({ text, language }) => ({ text, language })),
  })
}
