// The screen sizes and device locales at which the app is tested and pictured.
import type { Language } from '../../../inventory/vocabulary';

export const VIEWPORTS = {
  phone: { width: 360, height: 780 },
  tablet: { width: 1180, height: 820 },
};

export const DEVICE_LOCALES: Record<Language, string> = { en: 'en-US', ko: 'ko-KR', zh: 'zh-CN' };
