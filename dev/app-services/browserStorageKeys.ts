export const SESSION_STORAGE_KEY = 'keelson.session';

/** A localStorage entry under this key points the browser preview at another API address. */
export const API_URL_STORAGE_KEY = 'keelson.apiUrl';

/** A localStorage entry under this key, such as `2`, emulates a larger system text size. */
export const FONT_SCALE_STORAGE_KEY = 'keelson.fontScale';
