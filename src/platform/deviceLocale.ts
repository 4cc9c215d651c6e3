import { getCalendars, getLocales } from 'expo-localization';

import type { Locale } from '../format/locale';

export function getDeviceLocale(): Locale {
  const [deviceLocale] = getLocales();
  const [calendar] = getCalendars();
  const decimalSeparator = deviceLocale.decimalSeparator === ',' ? ',' : '.';
  return {
    decimalSeparator,
    groupingSeparator:
      deviceLocale.digitGroupingSeparator ?? (decimalSeparator === ',' ? '.' : ','),
    uses24HourClock: calendar.uses24hourClock ?? true,
  };
}
