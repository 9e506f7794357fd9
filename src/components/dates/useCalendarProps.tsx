import dayjs from 'dayjs';
import { useAppStores } from '../../hooks/useAppStores';
import { usePalette } from '../../hooks/usePalette';
import { radius, space } from '../../theme/metrics';
import { typography } from '../../theme/typography';
import { AppIcon } from '../AppIcon';
import type { DatePickerBaseProps } from 'react-native-ui-datepicker';

type CalendarProps = Pick<
  DatePickerBaseProps,
  'locale' | 'firstDayOfWeek' | 'maxDate' | 'styles' | 'components'
>;

/** Returns the props that give a calendar the theme and the phone's locale. */
export function useCalendarProps(): CalendarProps {
  const palette = usePalette();
  const { locale: phoneLocale } = useAppStores().appInfo;
  const [language, region] = phoneLocale.toLowerCase().split('-');
  const locale = language in dayjs.Ls ? language : 'en';
  const isEnglishMondayRegion =
    language === 'en' && ['gb', 'ie', 'au', 'nz'].includes(region);

  const label = { ...typography.label, color: palette.text };
  const headerLabel = { ...typography.button, color: palette.text };
  const selection = { backgroundColor: palette.accent };
  const selectionLabel = {
    color: palette.onAccent,
    fontWeight: '700',
  } as const;
  const control = { borderRadius: radius.control };
  const headerControl = { padding: space.md - 1 };
  return {
    locale,
    firstDayOfWeek: isEnglishMondayRegion
      ? 1
      : (dayjs.Ls[locale].weekStart ?? 0),
    maxDate: dayjs().endOf('day').toDate(),
    components: {
      IconPrev: <AppIcon name="chevron-left" />,
      IconNext: <AppIcon name="chevron-right" />,
    },
    styles: {
      button_prev: headerControl,
      button_next: headerControl,
      month_selector: { paddingVertical: space.md },
      year_selector: { paddingVertical: space.md },
      month_selector_label: headerLabel,
      year_selector_label: headerLabel,
      weekday_label: { ...typography.captionStrong, color: palette.textMuted },
      day: control,
      month: control,
      year: control,
      day_label: label,
      month_label: label,
      year_label: label,
      today: { borderWidth: 1, borderColor: palette.accentText },
      selected: selection,
      selected_month: selection,
      selected_year: selection,
      selected_label: selectionLabel,
      selected_month_label: selectionLabel,
      selected_year_label: selectionLabel,
      range_fill: { backgroundColor: palette.controlFill },
      range_middle: { backgroundColor: 'transparent' },
      range_middle_label: label,
      disabled: { opacity: 0.35 },
    },
  };
}
