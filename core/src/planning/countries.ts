/** The countries that the editor offers. `ZZ` is the user-assigned ISO 3166 code for any other. */
export const COUNTRY_NAMES: Record<string, string> = {
  US: 'United States',
  CA: 'Canada',
  GB: 'United Kingdom',
  AU: 'Australia',
  IN: 'India',
  ZZ: 'Somewhere else',
};
