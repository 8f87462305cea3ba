import { pipeline } from 'node:stream/promises';

import { runSearchCommand } from './runSearchCommand';

function printMessage(message: string): void {
  console.error(`search: ${message.replaceAll('\n', ' ')}`);
}

pipeline(runSearchCommand(process.argv.slice(2), printMessage), process.stdout).catch(
  (error: NodeJS.ErrnoException) => {
    // A reader such as `head` closes the pipe once it has enough.
    if (error.code === 'EPIPE') return;
    printMessage(error.message);
    process.exitCode = 1;
  },
);
