/** The device's conventions for numbers and times. */
export interface Locale {
  decimalSeparator: '.' | ',';
  groupingSeparator: string;
  uses24HourClock: boolean;
}
