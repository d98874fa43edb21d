// SCAFFOLD(community)
/** Runs while signed in: registers the device and opens tapped notifications. */
export function usePushNotifications(): void {}
