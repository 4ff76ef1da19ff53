// Puts a failure into the collector's language.
import { useTranslation } from 'react-i18next';

import { NoSpaceError } from '../device/errors';
import { SpreadsheetError } from '../inventory/spreadsheet/read';
import { BackupError } from '../storage/errors';

export function useErrorText() {
  const { t } = useTranslation();
  return (error: unknown): string => {
    if (error instanceof NoSpaceError) return t('error.noSpace');
    if (error instanceof BackupError) return t(`error.backup.${error.problem}`);
    if (error instanceof SpreadsheetError) {
      return t(`error.spreadsheet.${error.problem}`, { row: error.row });
    }
    return t('error.failed');
  };
}
