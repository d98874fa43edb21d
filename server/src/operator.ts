import { Command } from 'commander';

import { runEntryPoint } from './config/environment';
import { addCommunityCommands } from './features/community/commands';
import { addFundsCommands } from './features/funds/commands';

await runEntryPoint(async (environment) => {
  const program = new Command('operator').description('Keelson back-office commands');
  addFundsCommands(program, environment);
  addCommunityCommands(program, environment);
  await program.parseAsync();
});
