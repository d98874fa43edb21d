// SCAFFOLD(community)
/** The number on the Community tab. */
export function usePendingRequestCount(): number {
  return 0;
}
