import { execFileSync } from 'node:child_process';

/** Runs a Node script offline, outside Jest's environment, and returns its standard output. */
export function runScript(scriptPath, parameters) {
  return execFileSync(process.execPath, [scriptPath, ...parameters], {
    env: {
      ...process.env,
      NODE_ENV: undefined,
      JEST_WORKER_ID: undefined,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

export function runExpo(...parameters) {
  return runScript('node_modules/expo/bin/cli', parameters);
}
