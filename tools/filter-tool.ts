import { spawn, spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const pathOf = (relative: string) => fileURLToPath(new URL(relative, import.meta.url).href);
const WITH_SWIFT = pathOf('with-swift');
const PACKAGE = pathOf('../modules/net-filter/core');
const TOOL = `${PACKAGE}/.build/release/filter-tool`;
const COMMAND_NOT_FOUND = 127;

/** Builds the program that runs the Swift filter outside a phone. False if there is no Swift. */
export function buildFilterTool(): boolean {
  const command = ['swift', 'build', '--configuration', 'release', '--package-path', PACKAGE];
  const { status, error, stdout, stderr } = spawnSync(WITH_SWIFT, command, { encoding: 'utf8' });
  if (error || status === COMMAND_NOT_FOUND) return false;
  if (status !== 0) throw new Error(`The Swift package does not build:\n${stdout}${stderr}`);
  return true;
}

export function measureInSwift<Result>(
  command: 'verdict' | 'lookup' | 'reload' | 'memory',
  path: string,
  attempts: readonly object[],
): Result {
  const input = attempts.map((attempt) => `${JSON.stringify(attempt)}\n`).join('');
  const { status, stdout, stderr } = spawnSync(WITH_SWIFT, [TOOL, command, path], { input });
  if (status !== 0) throw new Error(`filter-tool ${command} failed:\n${stderr}`);
  return JSON.parse(String(stdout));
}

/** Both providers over `folder`. Each line of steps on standard input gets a line of results. */
export const spawnSwiftFilter = (folder: string) =>
  spawn(WITH_SWIFT, [TOOL, 'play', folder], { stdio: ['pipe', 'pipe', 'inherit'] });
