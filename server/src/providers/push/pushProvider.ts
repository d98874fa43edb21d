// SCAFFOLD(community)
export type PushProvider = object;
