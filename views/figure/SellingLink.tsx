// Opens the figure's selling link in the in-app browser. Nothing is fetched until it is tapped.
import { useTranslation } from 'react-i18next';
import truncate from 'lodash/truncate';

import { Card } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { useToast } from '../../components/Toast';
import { useServices } from '../../hooks/useServices';
import { openableUrl } from '../../inventory/share';

export function SellingLink({ url }: { url: string }) {
  const { t } = useTranslation();
  const services = useServices();
  const toast = useToast();
  return (
    <Card>
      <LinkRow
        role="link"
        icon="link"
        label={t('field.sellingUrl')}
        detail={truncate(url, { length: 90, omission: '…' })}
        onPress={() => void services.openLink(openableUrl(url)).catch(() => toast(t('error.link')))}
      />
    </Card>
  );
}
