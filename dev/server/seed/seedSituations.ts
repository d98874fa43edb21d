// SCAFFOLD(planning)
import type { SeedContext } from './seedContext';

export async function seedSituations(_context: SeedContext): Promise<void> {}
