/** Compares names in the device's locale, with "Horn 2" before "Horn 10". */
export const compareNames = new Intl.Collator(undefined, { numeric: true }).compare;
