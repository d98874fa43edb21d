// SCAFFOLD(filings)
import type { SeedContext } from './seedContext';

export async function seedFunds(_context: SeedContext): Promise<void> {}
