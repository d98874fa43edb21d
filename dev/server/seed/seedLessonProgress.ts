// SCAFFOLD(learn)
import type { SeedContext } from './seedContext';

export async function seedLessonProgress(_context: SeedContext): Promise<void> {}
