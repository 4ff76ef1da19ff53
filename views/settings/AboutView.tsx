// The version, and what the collector should know about privacy, losing data and who makes this.
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { Stack } from '../../components/Stack';
import { useServices } from '../../hooks/useServices';

const TOPICS = ['privacy', 'loss', 'independent'] as const;

export function AboutView({ onBack }: { onBack: () => void }) {
  const { t } = useTranslation();
  const { version } = useServices();
  return (
    <Page narrow title={t('about.title')} onBack={onBack}>
      <Stack>
        <EmptyState title="Figshelf" text={t('about.version', { version })} />
      </Stack>
      {TOPICS.map((topic) => (
        <Card key={topic} title={t(`about.${topic}.title`)}>
          <AppText variant="small" muted>
            {t(`about.${topic}.text`)}
          </AppText>
        </Card>
      ))}
    </Page>
  );
}
