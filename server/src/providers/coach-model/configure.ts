// SCAFFOLD(coach)
import type { Environment } from '../../config/environment';
import type { Runtime } from '../../dependencies';
import type { CoachModel } from './coachModel';

export function configureLanguageModel(
  _environment: Environment,
  _runtime: Runtime,
): CoachModel | null {
  return null;
}
