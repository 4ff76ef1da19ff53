// Theme, language and currency symbol, and the way to categories, the collector's data and About.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ChoiceChips } from '../../components/ChoiceChips';
import { Columns } from '../../components/Columns';
import { dotted } from '../../components/figureLine';
import { LinkRow } from '../../components/LinkRow';
import { Page } from '../../components/Page';
import { useCategories } from '../../hooks/useCollection';
import { useSettings } from '../../hooks/useSettings';
import { LANGUAGE_CHOICES, THEME_CHOICES } from '../../storage/settings';
import { YourData } from '../transfer/YourData';
import { CurrencyDialog } from './CurrencyDialog';

/** Each language is named in itself, so that it can be found from any other. */
const LANGUAGE_NAMES = { EN: 'English', KO: '한국어', ZH: '中文' };

interface Props {
  onCategories: () => void;
  onAbout: () => void;
  onSheetPicked: () => void;
}

export function SettingsView({ onCategories, onAbout, onSheetPicked }: Props) {
  const { t } = useTranslation();
  const { settings, change } = useSettings();
  const { categories } = useCategories();
  const [askingSymbol, setAskingSymbol] = useState(false);

  return (
    <Page title={t('tab.Settings')}>
      <Columns
        first={
          <>
            <Card title={t('settings.display')}>
              <ChoiceChips
                label={t('settings.theme')}
                choices={THEME_CHOICES}
                labelOf={(theme) => t(`settings.choice.${theme}`)}
                isChosen={(theme) => theme === settings.theme}
                onPress={(theme) => change({ theme })}
              />
              <ChoiceChips
                label={t('settings.language')}
                choices={LANGUAGE_CHOICES}
                labelOf={(language) =>
                  language === 'SYSTEM' ? t('settings.choice.SYSTEM') : LANGUAGE_NAMES[language]
                }
                isChosen={(language) => language === settings.language}
                onPress={(language) => change({ language })}
              />
            </Card>
            <Card>
              <LinkRow
                icon="cash-outline"
                label={dotted(t('settings.currency'), settings.currencySymbol)}
                detail={t('settings.currencyHint')}
                onPress={() => setAskingSymbol(true)}
              />
              <LinkRow
                icon="pricetags-outline"
                label={t('categories.title')}
                detail={t('categories.count', { count: categories.length })}
                onPress={onCategories}
              />
            </Card>
          </>
        }
        second={
          <>
            <YourData onSheetPicked={onSheetPicked} />
            <Card>
              <LinkRow
                icon="information-circle-outline"
                label={t('about.title')}
                detail={t('about.summary')}
                onPress={onAbout}
              />
            </Card>
          </>
        }
      />
      {askingSymbol && <CurrencyDialog onClose={() => setAskingSymbol(false)} />}
    </Page>
  );
}
