import type { SeedContext, SeededUserIds } from './seedContext';

const WATCHLISTS: [keyof SeededUserIds, string[]][] = [
  ['beginner', ['NKE', 'COST', 'VOO']],
  ['mid-career', ['TSM', 'SCHD', 'COST', 'AMD']],
  ['near-retiree', ['SGOV', 'VYM', 'PEP']],
];

export async function seedWatchlists({ services, userIds }: SeedContext): Promise<void> {
  for (const [login, symbols] of WATCHLISTS) {
    for (const symbol of symbols) await services.market.addWatchItem(userIds[login], symbol);
  }
}
