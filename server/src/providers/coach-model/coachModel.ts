// SCAFFOLD(coach)
export type CoachModel = object;
