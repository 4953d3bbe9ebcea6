type WeekInfo = { firstDay: number };
type Locale = Intl.Locale & { getWeekInfo?: () => WeekInfo; weekInfo?: WeekInfo };

const MONDAY = 1;

/** expo-localization gives null in every browser. Older ones have a property in place of the method. */
export function firstWeekday(): number {
  const locale: Locale = new Intl.Locale(navigator.language);
  return ((locale.getWeekInfo?.() ?? locale.weekInfo)?.firstDay ?? MONDAY) % 7;
}
