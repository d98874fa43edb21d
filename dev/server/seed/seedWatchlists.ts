// SCAFFOLD(market)
import type { SeedContext } from './seedContext';

export async function seedWatchlists(_context: SeedContext): Promise<void> {}
