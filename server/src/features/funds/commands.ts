// SCAFFOLD(filings)
import type { Command } from 'commander';

import type { Environment } from '../../config/environment';

export function addFundsCommands(_program: Command, _environment: Environment): void {}
