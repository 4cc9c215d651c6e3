import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';

import type { Locale } from '../format/locale';

const LocaleContext = createContext<Locale | null>(null);

export function LocaleProvider({
  locale,
  children,
}: PropsWithChildren<{ locale: Locale }>): ReactNode {
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}

export function useLocale(): Locale {
  const locale = use(LocaleContext);
  if (!locale) throw new Error('useLocale requires a LocaleProvider ancestor');
  return locale;
}
