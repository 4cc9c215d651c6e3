import { useLocale } from '../../components/LocaleProvider';
import type { AmountOptions } from '../../format/valuation';
import { useSetting } from '../../state/hooks/useUserData';

export function useAmountOptions(currency: string): AmountOptions {
  return { currency, locale: useLocale(), hideAmounts: useSetting('hideAmounts') };
}
