// Shows the start of a list that may be very long, and more of it on request.
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

const STEP = 50;

interface Props<Entry> {
  entries: readonly Entry[];
  first: number;
  /** For a list on a tint, where blue text is too faint. */
  onTint?: boolean;
  children: (entry: Entry, index: number) => ReactNode;
}

export function ShowMore<Entry>({ entries, first, onTint, children }: Props<Entry>) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(first);
  const count = Math.min(entries.length - shown, STEP);
  return (
    <>
      {entries.slice(0, shown).map(children)}
      {count > 0 && (
        <Button
          look={onTint ? 'plain' : 'link'}
          label={t('common.showMore', { count })}
          onPress={() => setShown(shown + count)}
        />
      )}
    </>
  );
}
