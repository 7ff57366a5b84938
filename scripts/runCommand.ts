import { spawnSync } from 'node:child_process'

export const PHONE_PLATFORMS = ['android', 'ios'] as const
export type PhonePlatform = (typeof PHONE_PLATFORMS)[number]

/** Returns the command's standard output. Throws, with all its output, if it fails. */
export function runCommand(command: string, args: string[]): string {
  const { status, stdout, stderr, error } = spawnSync(command, args, { encoding: 'utf8' })
  if (error) throw error
  if (status !== 0) {
    throw new Error(`${command} ${args.join(' ')} exited with ${status}\n${stdout}${stderr}`)
  }
  return stdout
}

export function runReactNativeCli(args: string[]): string {
  return runCommand(process.execPath, ['node_modules/react-native/cli.js', ...args])
}
