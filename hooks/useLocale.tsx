// Supplies text in the chosen language, and numbers and dates as the device's locale writes them.
import { type Locale, useLocales } from 'expo-localization';
import once from 'lodash/once';
import { type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Money } from '../inventory/figure';
import { formatCount, formatMoney, formatPercent, shortMoney } from '../inventory/money';
import type { Language } from '../inventory/vocabulary';
import { createTranslator, pickLanguage } from '../locales/translator';
import { requiredContext } from './requiredContext';
import { useSettings } from './useSettings';

function formatsFor(device: Locale, symbol: string, language: Language) {
  const marks = {
    decimal: device.decimalSeparator ?? '.',
    group: device.digitGroupingSeparator ?? ',',
  };
  const style = { ...marks, symbol };
  const dates = once(
    () =>
      new Intl.DateTimeFormat(device.languageTag, {
        year: 'numeric',
        month: 'short',
        day: 'numeric',
      }),
  );
  return {
    language,
    marks,
    symbol,
    money: (value: Money | null) => (value === null ? '—' : formatMoney(value, style)),
    shortMoney: (value: Money) => shortMoney(value, style, language),
    count: (count: number) => formatCount(count, marks),
    percent: (percent: string) => formatPercent(percent, marks),
    date: (at: Date | number) => dates().format(at),
  };
}

const [FormatContext, useFormat] = requiredContext<ReturnType<typeof formatsFor>>('Locale');

export { useFormat };

export function LocaleProvider({ children }: { children: ReactNode }) {
  const { language: chosen, currencySymbol } = useSettings().settings;
  const locales = useLocales();
  const language = pickLanguage([chosen, ...locales.map((locale) => locale.languageCode)]);
  const format = useMemo(
    () => formatsFor(locales[0], currencySymbol, language),
    [locales, currencySymbol, language],
  );
  const translator = useMemo(() => createTranslator(format.language, format.count), [format]);

  return (
    <I18nextProvider i18n={translator}>
      <FormatContext value={format}>{children}</FormatContext>
    </I18nextProvider>
  );
}
