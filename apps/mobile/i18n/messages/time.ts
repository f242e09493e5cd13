import { defineMessages } from '../define';

export const timeMessages = defineMessages({
  morning: { en: '{time} AM', ar: '{time} ص' },
  afternoon: { en: '{time} PM', ar: '{time} م' },
  dateAndTime: { en: '{date}, {time}', ar: '{date}، {time}' },
  hoursAndMinutes: { en: '{hours} {minutes}', ar: '{hours} و{minutes}' },
  minutes: {
    en: { one: '{count} min', other: '{count} min' },
    ar: {
      zero: 'أقل من دقيقة',
      one: 'دقيقة واحدة',
      two: 'دقيقتان',
      few: '{count} دقائق',
      many: '{count} دقيقة',
      other: '{count} دقيقة',
    },
  },
  hours: {
    en: { one: '{count} hour', other: '{count} hours' },
    ar: {
      zero: 'أقل من ساعة',
      one: 'ساعة',
      two: 'ساعتان',
      few: '{count} ساعات',
      many: '{count} ساعة',
      other: '{count} ساعة',
    },
  },
  days: {
    en: { one: '{count} day', other: '{count} days' },
    ar: {
      zero: 'أقل من يوم',
      one: 'يوم واحد',
      two: 'يومان',
      few: '{count} أيام',
      many: '{count} يومًا',
      other: '{count} يوم',
    },
  },
});
