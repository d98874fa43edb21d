// SCAFFOLD(coach)
export type CoachService = object;

export function createCoachService(_dependencies: object): CoachService {
  return {};
}
