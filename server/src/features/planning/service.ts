// SCAFFOLD(planning)
export type PlanningService = object;

export function createPlanningService(_dependencies: object): PlanningService {
  return {};
}
