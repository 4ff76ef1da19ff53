// A label on the left and its value on the right.
import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Row } from '../../components/Stack';

export function Fact({
  label,
  text,
  children,
}: {
  label: string;
  text?: string | null;
  children?: ReactNode;
}) {
  return (
    <Row accessible spread wrap>
      <AppText variant="small" muted>
        {label}
      </AppText>
      {children ?? <AppText variant="action">{text || '—'}</AppText>}
    </Row>
  );
}
