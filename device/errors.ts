// The device failures that the app answers with a message of their own.

export class NoSpaceError extends Error {}

export class UnreadableImageError extends Error {}

/** Another copy of the app, such as a second browser tab, holds the database. */
export class DatabaseInUseError extends Error {}
