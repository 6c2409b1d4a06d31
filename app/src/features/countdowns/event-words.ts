import { timeLeft } from '@grade/domain/progress/countdown';
import { calendarDate, clockTime } from '@grade/domain/records/calendar';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';

export const twoDigits = (value: number): string => String(value).padStart(2, '0');

interface EventWords {
  /** An instant as the device's own clock reads it. */
  moment(at: string): string;
  left(seconds: number): string;
  /** Without seconds: a screen reader repeats the name of its focus whenever that changes. */
  spoken(seconds: number): string;
}

export function useEventWords(): EventWords {
  const { t } = useTranslation('countdowns');
  const language = useLanguage();
  return {
    moment(at) {
      const moment = new Date(at);
      const weekday = t('weekdays').split(' ')[moment.getDay()] ?? '';
      return t('moment', { date: formatDate(calendarDate(moment), language), weekday, time: clockTime(moment) });
    },
    left(total) {
      const { days, hours, minutes, seconds } = timeLeft(total);
      return total === 0
        ? t('finished')
        : t('left', { days, clock: [hours, minutes, seconds].map(twoDigits).join(':') });
    },
    spoken: (total) => (total === 0 ? t('finished') : t('spoken', { ...timeLeft(total) })),
  };
}
