import { readdirSync } from 'node:fs'
import { createRequire } from 'node:module'

import type { Scene } from './scene'

const loadModule = createRequire(__filename)

/** The `scenes` of every `*.scenes.ts` file in this directory. */
export const SCENES = readdirSync(__dirname)
  .filter((fileName) => fileName.endsWith('.scenes.ts'))
  .flatMap((fileName) => (loadModule(`./${fileName}`) as { scenes: Scene[] }).scenes)
