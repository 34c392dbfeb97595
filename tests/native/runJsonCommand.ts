import { execSync } from 'node:child_process';

export const RELEASE_DIRECTORY = '.';
export const DEVELOPMENT_DIRECTORY = 'dev';

/** Runs one of Expo's commands in `projectDirectory`, and parses its output. */
export function runJsonCommand(command, projectDirectory) {
  return JSON.parse(execSync(`${command} --json`, { cwd: projectDirectory, encoding: 'utf8' }));
}
