import Ban from 'lucide-react-native/icons/ban';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import History from 'lucide-react-native/icons/history';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';

import type { PriceStatus } from '../engine/quote';
import { PRICE_PROBLEM_LABELS } from '../format/labels';
import { formatPercent, getChangeTone } from '../format/numbers';
import { useLocale } from './LocaleProvider';
import { Pill } from './Pill';
import { Skeleton } from './Skeleton';

const PROBLEM_ICONS = { cached: History, failed: CloudOff, not_trading: Ban, key_needed: KeyRound };

interface PriceStatusPillProps {
  status: PriceStatus;
  changePct: number | null;
  /** Follows the change, such as "24h". */
  periodLabel?: string;
}

/** Shows the change of a live price, or else why the price is not live. */
export function PriceStatusPill({
  status,
  changePct,
  periodLabel,
}: PriceStatusPillProps): ReactNode {
  const locale = useLocale();
  if (status === 'loading') return <Skeleton width={60} height={22} />;
  if (status !== 'live') {
    return (
      <Pill label={PRICE_PROBLEM_LABELS[status]} tone="warning" icon={PROBLEM_ICONS[status]} />
    );
  }
  const change = formatPercent(changePct, locale);
  const label = periodLabel ? `${change} · ${periodLabel}` : change;
  return <Pill label={label} tone={getChangeTone(change)} isNumeric />;
}
