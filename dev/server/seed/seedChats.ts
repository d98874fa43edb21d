// SCAFFOLD(coach)
import type { SeedContext } from './seedContext';

export async function seedChats(_context: SeedContext): Promise<void> {}
