// SCAFFOLD(community)
import type { SeedContext } from './seedContext';

export async function seedCommunity(_context: SeedContext): Promise<void> {}
