/** The API runs beside Metro on `hostname`. `npm run dev` sets EXPO_PUBLIC_API_PORT. */
export function getDevApiUrl(hostname: string): string {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
}
