import { Command } from 'commander';

import { addAlertCommands } from './commands/alerts';
import { addPanicCommands } from './commands/panics';
import { addRollCallCommands } from './commands/rollCall';
import { addThreadCommands } from './commands/threads';
import { addTipCommands } from './commands/tips';
import { addWalkAndTimerCommands } from './commands/walksAndTimers';
import { addWatchCommand } from './commands/watch';
import { describeError } from './errors';

const program = new Command('npm run dispatch --')
  .description('A dispatcher’s console for the development server.')
  .showHelpAfterError('Run "npm run dispatch -- --help" for the commands.')
  .addHelpText(
    'after',
    '\nAn id may be a unique prefix, and may be omitted when there is exactly one candidate.',
  );

addWatchCommand(program);
addPanicCommands(program);
addWalkAndTimerCommands(program);
addThreadCommands(program);
addTipCommands(program);
addAlertCommands(program);
addRollCallCommands(program);

// As commander's default command, `watch` would hide the suggestion for a mistyped command.
const commandArguments = process.argv.length > 2 ? process.argv.slice(2) : ['watch'];

program.parseAsync(commandArguments, { from: 'user' }).catch((error: unknown) => {
  console.error(`error: ${describeError(error)}`);
  process.exitCode = 1;
});
