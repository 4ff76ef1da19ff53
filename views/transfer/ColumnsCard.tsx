// Shows what each of the file's columns becomes, and lets any of them be reassigned.
import truncate from 'lodash/truncate';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { OptionRow } from '../../components/OptionRow';
import { Sheet } from '../../components/Sheet';
import { ShowMore } from '../../components/ShowMore';
import { Row, Stack } from '../../components/Stack';
import { COLUMN_ROLES, type ColumnRole, assignRole } from '../../inventory/spreadsheet/columns';
import type { Sheet as Spreadsheet } from '../../inventory/spreadsheet/read';

interface Props {
  sheet: Spreadsheet;
  roles: readonly ColumnRole[];
  onChange: (roles: ColumnRole[]) => void;
}

export function ColumnsCard({ sheet, roles, onChange }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<number | null>(null);
  const titleOf = (index: number) => sheet.columns[index]?.title ?? '';

  return (
    <Card title={t('import.columns')}>
      <ShowMore entries={roles} first={30}>
        {(role, index) => (
          <Row key={index}>
            <Stack grow>
              <AppText variant="action">{titleOf(index)}</AppText>
              <AppText variant="small" muted>
                {truncate(sheet.columns[index]?.example || '—', { length: 36, omission: '…' })}
              </AppText>
            </Stack>
            <Chip
              opensSheet
              active={role !== 'leaveOut'}
              label={t(`import.role.${role}`)}
              aria-label={`${titleOf(index)}: ${t(`import.role.${role}`)}`}
              onPress={() => setOpen(index)}
            />
          </Row>
        )}
      </ShowMore>
      {open !== null && (
        <Sheet title={titleOf(open)} onClose={() => setOpen(null)}>
          {COLUMN_ROLES.map((role) => (
            <OptionRow
              key={role}
              label={t(`import.role.${role}`)}
              chosen={role === roles[open]}
              onPress={() => {
                onChange(assignRole(roles, open, role));
                setOpen(null);
              }}
            />
          ))}
        </Sheet>
      )}
    </Card>
  );
}
