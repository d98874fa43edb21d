// SCAFFOLD(portfolio)
import type { SeedContext } from './seedContext';

export async function seedPortfolios(_context: SeedContext): Promise<void> {}
