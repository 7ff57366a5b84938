/** Writes the Licenses screen's data from the production dependencies in package-lock.json. */
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

const OUTPUT_PATH = 'src/features/settings/licenses.json'
const LICENSE_FILE_NAME = /^(licen[cs]e|copying|notice)/i

interface LockedPackage {
  license?: string
  dependencies?: Record<string, string>
}

interface Notice {
  name: string
  license: string
  text: string
}

const { packages: lockedPackages } = JSON.parse(readFileSync('package-lock.json', 'utf8')) as {
  packages: Record<string, LockedPackage>
}

/** Applies Node's lookup: the dependent's own node_modules, then those of its ancestors. */
function resolveDirectory(dependentDirectory: string, name: string): string {
  const directory = [dependentDirectory, 'node_modules', name].filter(Boolean).join('/')
  if (directory in lockedPackages) return directory
  if (!dependentDirectory) throw new Error(`package-lock.json has no entry for ${name}`)
  return resolveDirectory(
    dependentDirectory.replace(/\/?node_modules\/(@[^/]+\/)?[^/]+$/, ''),
    name
  )
}

function readLicenseText(directory: string): string {
  if (!existsSync(directory)) throw new Error(`${directory} is not installed; run npm ci`)
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENSE_FILE_NAME.test(entry.name))
    .map((entry) => readFileSync(join(directory, entry.name), 'utf8'))
    .join('\n\n')
}

/** Follows `dependencies` only: peers and optional packages are build tools or listed already. */
function listPackageNotices(): Notice[] {
  const notices = new Map<string, Notice>()
  const directories = new Set([''])
  for (const directory of directories) {
    for (const name of Object.keys(lockedPackages[directory]?.dependencies ?? {})) {
      const dependencyDirectory = resolveDirectory(directory, name)
      directories.add(dependencyDirectory)
      if (notices.has(name)) continue
      const license = lockedPackages[dependencyDirectory]?.license ?? ''
      notices.set(name, { name, license, text: readLicenseText(dependencyDirectory) })
    }
  }
  return [...notices.values()]
}

const notices = [
  { name: 'Inter', license: 'OFL-1.1', text: readFileSync('src/assets/fonts/OFL.txt', 'utf8') },
  // The names of countries and languages, and the first day of the week.
  {
    name: 'Unicode CLDR',
    license: 'Unicode-3.0',
    text: readFileSync('src/i18n/UNICODE-LICENSE.txt', 'utf8'),
  },
  ...listPackageNotices(),
].sort(
  (left, right) =>
    Number(left.name.startsWith('@')) - Number(right.name.startsWith('@')) ||
    left.name.localeCompare(right.name, 'en')
)

// Most licence texts differ only in their copyright line, so each paragraph is stored once.
const indexesByParagraph = new Map<string, number>()
const packages = notices.map(({ name, license, text }) => ({
  name,
  license,
  paragraphIndexes: text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .map((paragraph) => {
      const index = indexesByParagraph.get(paragraph) ?? indexesByParagraph.size
      indexesByParagraph.set(paragraph, index)
      return index
    }),
}))

writeFileSync(
  OUTPUT_PATH,
  `${JSON.stringify({ packages, paragraphs: [...indexesByParagraph.keys()] })}\n`
)
