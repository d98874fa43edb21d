import type { SeedContext, SeededUserIds } from './seedContext';

type SeededProgress = { login: keyof SeededUserIds; completedSlugs: string[]; openedSlug: string };

const SEEDED_PROGRESS: SeededProgress[] = [
  {
    login: 'beginner',
    completedSlugs: ['budgeting', 'net-worth', 'emergency-fund', 'credit-scores'],
    openedSlug: 'compound-interest',
  },
  {
    login: 'mid-career',
    completedSlugs: [
      'budgeting',
      'net-worth',
      'emergency-fund',
      'savings-accounts',
      'compound-interest',
      'apr-and-apy',
      'inflation',
      'financial-priorities',
      'credit-scores',
      'mortgages',
      'how-to-start-investing',
      'risk-and-return',
      'stocks',
      'index-funds',
      'etfs',
      'dividends',
      'price-to-earnings',
      '401k-plans',
    ],
    openedSlug: 'investment-fees',
  },
  {
    login: 'near-retiree',
    completedSlugs: [
      'inflation',
      'dividends',
      'dividend-yield',
      'bonds',
      'treasuries',
      'bond-funds',
      'retirement-savings-target',
      '401k-plans',
      'iras',
    ],
    openedSlug: 'social-security-and-annuities',
  },
];

export async function seedLessonProgress({ services, userIds }: SeedContext): Promise<void> {
  const { lessons } = services;
  for (const { login, completedSlugs, openedSlug } of SEEDED_PROGRESS) {
    for (const slug of completedSlugs) {
      const quiz_answers = lessons.getLesson(slug).quiz.map(({ answer_index }) => answer_index);
      await lessons.saveProgress(userIds[login], slug, { quiz_answers });
    }
    await lessons.saveProgress(userIds[login], openedSlug, {});
  }
}
