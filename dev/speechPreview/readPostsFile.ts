import { readFile } from 'node:fs/promises'

import { z } from 'zod'

import type { Post } from '@/api/generated'
import { zPost, zTextEntity } from '@/api/generated/zod.gen'

export type FilePost = Post & { chatTitle: string }

const entitySchema = z.object({
  type: z.string(),
  offset: z.int().nonnegative(),
  length: z.int().nonnegative(),
  url: z.string().nullable().default(null),
})

/** Also accepts a space before the time and an offset without a colon, as Python and SQL write. */
const timeSchema = z
  .string()
  .overwrite((time) => time.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(
    z.iso.datetime({
      offset: true,
      error: 'expected an ISO 8601 time with an offset, such as 2025-01-31T08:00:00+00:00',
    })
  )

const lineSchema = z.object({
  chatId: z.int(),
  messageId: z.int(),
  chatTitle: z.string().default(''),
  sender: z.string().nullish(),
  sentAt: timeSchema,
  text: z.string(),
  entities: z.array(entitySchema).nullish(),
  media: zPost.shape.media.default(null),
  fileName: zPost.shape.fileName.default(null),
  forwardedFrom: zPost.shape.forwardedFrom.default(null),
})

function parsePost(line: string): FilePost {
  const result = lineSchema.safeParse(JSON.parse(line))
  if (!result.success) {
    const problems = result.error.issues.map(
      ({ path, message }) => `${path.join('.') || 'post'}: ${message}`
    )
    throw new Error(problems.join('; '))
  }
  const { sender, entities, ...fields } = result.data
  return {
    ...fields,
    sender: sender ?? fields.chatTitle,
    // As the server does, drop the entities that only style text, such as `bold`.
    entities: (entities ?? []).flatMap((entity) => zTextEntity.safeParse(entity).data ?? []),
    lastMessageId: fields.messageId,
    expiresAt: null,
    isProtected: false,
    hasOwnThumbsUp: false,
  }
}

/** Parses one JSON post a line. An error names `fileName` and the line. */
export function parsePosts(content: string, fileName: string): FilePost[] {
  return content.split(/\r\n?|\n/).flatMap((line, index) => {
    if (line.trim() === '') return []
    try {
      return [parsePost(line)]
    } catch (error) {
      const expectation = error instanceof SyntaxError ? 'expected one JSON object a line: ' : ''
      throw new Error(`${fileName}, line ${index + 1}: ${expectation}${(error as Error).message}`)
    }
  })
}

export async function readPostsFile(path: string): Promise<FilePost[]> {
  const bytes = await readFile(path)
  let content: string
  try {
    content = new TextDecoder('utf-8', { fatal: true }).decode(bytes)
  } catch {
    throw new Error(`${path}: the file is not UTF-8; save it as UTF-8`)
  }
  return parsePosts(content, path)
}
