type TestLogin = { identityToken: string; title: string; description: string };

export const TEST_LOGINS = [
  { identityToken: 'new-user', title: 'New user', description: 'Starts at setup' },
  { identityToken: 'beginner', title: 'Maya', description: 'Beginner, has debt' },
  { identityToken: 'mid-career', title: 'Daniel', description: 'Heavy in tech' },
  { identityToken: 'near-retiree', title: 'Ruth', description: 'Near retirement' },
] as const satisfies readonly TestLogin[];
