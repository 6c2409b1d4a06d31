import { isWholeDay, timeLeft } from '@grade/domain/progress/countdown';
import { calendarDate, clockTime } from '@grade/domain/records/calendar';
import { formatDate } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { useTranslation } from '../../i18n/use-translation';

export const twoDigits = (value: number): string => String(value).padStart(2, '0');

interface EventWords {
  /** An instant as the device's own clock reads it, or the date alone of an event that lasts the day. */
  moment(id: string, at: string): string;
  /** At 0 an event is over, or else it lasts the day. */
  left(seconds: number, over: boolean): string;
  /** Without seconds: a screen reader repeats the name of its focus whenever that changes. */
  spoken(seconds: number, over: boolean): string;
}

export function useEventWords(): EventWords {
  const { t } = useTranslation('countdowns');
  const language = useLanguage();
  const atZero = (over: boolean): string => t(over ? 'finished' : 'today');
  return {
    moment(id, at) {
      const wholeDay = isWholeDay(id, at);
      // A whole day is that date in Japan, wherever the device is.
      const moment = new Date(wholeDay ? `${at.slice(0, 10)}T12:00:00` : at);
      const weekday = t('weekdays').split(' ')[moment.getDay()] ?? '';
      return t(wholeDay ? 'day' : 'moment', {
        date: formatDate(calendarDate(moment), language),
        weekday,
        time: clockTime(moment),
      });
    },
    left(total, over) {
      const { days, hours, minutes, seconds } = timeLeft(total);
      return total === 0
        ? atZero(over)
        : t('left', { days, clock: [hours, minutes, seconds].map(twoDigits).join(':') });
    },
    spoken: (total, over) => (total === 0 ? atZero(over) : t('spoken', { ...timeLeft(total) })),
  };
}
