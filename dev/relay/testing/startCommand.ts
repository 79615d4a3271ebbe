import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { text } from 'node:stream/consumers';

const RELAY_DIRECTORY = path.join(__dirname, '../../../relay');

interface Command {
  child: ChildProcessWithoutNullStreams;
  result: Promise<{ exitCode: number | null; stdout: string; stderr: string }>;
}

/** Runs an entry point of relay/src in its own process, with `environment` as its only variables. */
export function startCommand(
  entryPoint: string,
  environment: NodeJS.ProcessEnv,
  commandArguments: string[] = [],
): Command {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', `src/${entryPoint}`, ...commandArguments],
    {
      cwd: RELAY_DIRECTORY,
      env: environment,
    },
  );
  const result = Promise.all([text(child.stdout), text(child.stderr), once(child, 'close')]).then(
    ([stdout, stderr]) => ({ exitCode: child.exitCode, stdout, stderr }),
  );
  return { child, result };
}

/** Starts the production entry point on a free loopback port. */
export function startRelayProcess(
  environment: NodeJS.ProcessEnv,
): Promise<Command & { url: string }> {
  const command = startCommand('main.ts', { ...environment, PORT: '0' });
  return new Promise((resolve, reject) => {
    command.child.stdout.on('data', (chunk: Buffer) => {
      const url = /listening at (http:[^"]+)/.exec(chunk.toString())?.[1];
      if (url) {
        resolve({ ...command, url });
      }
    });
    command.result.then(({ stderr }) => reject(new Error(`the relay exited: ${stderr}`)), reject);
  });
}
