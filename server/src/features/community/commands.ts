// SCAFFOLD(community)
import type { Command } from 'commander';

import type { Environment } from '../../config/environment';

export function addCommunityCommands(_program: Command, _environment: Environment): void {}
