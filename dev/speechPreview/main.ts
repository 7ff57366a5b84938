import { resolve } from 'node:path'
import { parseArgs } from 'node:util'

import { formatResult } from './formatResult'
import { readPostsFile } from './readPostsFile'
import { runPipeline } from './runPipeline'

const USAGE = 'Usage: npm run -s speech:preview -- FILE [--headlines]'

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { headlines: { type: 'boolean', default: false } },
  })
  const [path] = positionals
  if (path === undefined || positionals.length > 1) throw new Error(USAGE)

  // npm runs a script in the package root; INIT_CWD is where the user typed the command.
  const posts = await readPostsFile(resolve(process.env.INIT_CWD ?? '.', path))
  for (const result of runPipeline(posts)) console.log(formatResult(result, values.headlines))
}

main().catch((error: Error) => {
  console.error(error.message)
  process.exitCode = 1
})
