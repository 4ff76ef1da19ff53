// Chooses the currency symbol: a common one with a tap, or any other typed in.
import { useTranslation } from 'react-i18next';

import { PromptDialog } from '../../components/PromptDialog';
import { useProblemText } from '../../hooks/useProblemText';
import { useSettings } from '../../hooks/useSettings';
import { cleanText, textLength } from '../../inventory/text';
import { CURRENCY_SYMBOL_LIMIT } from '../../storage/settings';

const COMMON_SYMBOLS = ['$', '€', '£', '¥', '₩'];

export function CurrencyDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { settings, change } = useSettings();
  const problemText = useProblemText();

  function submit(typed: string) {
    const currencySymbol = cleanText(typed);
    if (currencySymbol === '') return t('settings.currencyRequired');
    if (textLength(currencySymbol) > CURRENCY_SYMBOL_LIMIT)
      return problemText('tooLong', CURRENCY_SYMBOL_LIMIT);
    change({ currencySymbol });
  }

  return (
    <PromptDialog
      title={t('settings.currency')}
      text={t('settings.currencyHint')}
      field={{ label: t('settings.symbol'), defaultValue: settings.currencySymbol }}
      suggestions={COMMON_SYMBOLS}
      onSubmit={submit}
      onClose={onClose}
    />
  );
}
