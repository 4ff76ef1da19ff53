// The device failures that the app answers with a message of their own.

export class NoSpaceError extends Error {}

/** Both systems refuse writes before they report zero, and the database needs room to save too. */
export const RESERVE_BYTES = 16 * 1024 * 1024;

export class UnreadableImageError extends Error {}

/** Another copy of the app, such as a second browser tab, holds the database. */
export class DatabaseInUseError extends Error {}
