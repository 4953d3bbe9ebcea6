/** The web app's screens have their addresses under this, clear of the API's routes. */
export const SCREENS_PATH = '/app';

/** A path, with or without a query, at which the web app's one page is served. */
export const APP_PAGE = new RegExp(`^(/|/join/?|${SCREENS_PATH}(/[^?]*)?)(\\?|$)`);

/** A file of the web build whose name holds its hash, and which therefore never changes. */
export const NAMED_BY_CONTENT = /\.[0-9a-f]{10}\.\w+(\.br|\.gz)?$/;
