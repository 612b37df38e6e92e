import {execFile, type ExecFileOptions} from 'node:child_process';
import {constants, setPriority} from 'node:os';
import {promisify} from 'node:util';

/** Runs without a shell and at low priority, so that readers' requests go first. */
export function runProgram(
  program: string,
  args: string[],
  options: ExecFileOptions & {timeout: number},
) {
  const execution = promisify(execFile)(program, args, {
    ...options,
    encoding: 'buffer',
    killSignal: 'SIGKILL',
  });
  if (execution.child.pid) {
    setPriority(execution.child.pid, constants.priority.PRIORITY_LOW);
  }
  return execution;
}
