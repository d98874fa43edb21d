type TestLogin = { identityToken: string; title: string; description: string };

export const TEST_LOGINS = [
  { identityToken: 'new-user', title: 'New user', description: 'Starts at onboarding' },
  { identityToken: 'beginner', title: 'Maya', description: 'Beginner with card debt' },
  { identityToken: 'mid-career', title: 'Daniel', description: 'Mid-career, heavy in tech' },
  { identityToken: 'near-retiree', title: 'Ruth', description: 'Cautious, close to retirement' },
] as const satisfies readonly TestLogin[];
