// The storage failures that the app answers with a message of their own.
import type { categoryNameProblem } from '../inventory/categories';

/** The database was written by a later release. It is left untouched. */
export class NewerDatabaseError extends Error {}

/** The figure, or the custom category, that a write names is not stored. */
export class MissingRecordError extends Error {}

export class CategoryNameError extends Error {
  constructor(readonly problem: NonNullable<ReturnType<typeof categoryNameProblem>>) {
    super(problem);
  }
}

export class BackupError extends Error {
  constructor(
    readonly problem: 'notABackup' | 'damaged' | 'newer',
    options?: ErrorOptions,
  ) {
    super(problem, options);
  }
}
