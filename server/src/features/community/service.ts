// SCAFFOLD(community)
export type CommunityService = object;

export function createCommunityService(_dependencies: object): CommunityService {
  return {};
}
