import type { Alarm } from '../api/types';
import { parseDeliveryFailure } from '../report/alarmText';

/** What the wearer should do. It names no dose and defers to their care plan. */
export interface AlarmAdvice {
  heading: string;
  action: string;
  /** When to get help, or what not to do. */
  caution?: string;
}

const KETONE_CAUTION = 'Get urgent care for high ketones, vomiting or trouble breathing.';

const STOPPED_ADVICE: AlarmAdvice = {
  heading: 'Replace your patch now',
  action:
    'You’re getting no insulin. Check your glucose, then start a new patch or follow your backup plan.',
};

const LATE_READING_ADVICE: AlarmAdvice = {
  heading: 'This reading arrived late',
  action: 'If you haven’t tested since, check your glucose now.',
};

function getDeliveryFailureAdvice(value: string): AlarmAdvice {
  const { isUnconfirmed, bolusU } = parseDeliveryFailure(value);
  if (isUnconfirmed) {
    return {
      heading: bolusU === null ? 'Your patch may not have changed' : 'Don’t take this dose again',
      action: 'Hold your phone next to the patch so that it can report what happened.',
      caution: 'If it still doesn’t answer, take the patch off and check your glucose.',
    };
  }
  return {
    heading: 'Check before you try again',
    action: 'See in History what the patch delivered, then check your glucose and the patch.',
  };
}

export function getAlarmAdvice({
  type,
  severity,
  value,
}: Pick<Alarm, 'type' | 'severity' | 'value'>): AlarmAdvice {
  const isWarning = severity === 'warning';
  switch (type) {
    case 'low_glucose':
      if (isWarning) return LATE_READING_ADVICE;
      return {
        heading: 'Follow your plan for lows',
        action: 'Take fast-acting carbs and check again in 15 minutes.',
        caution: 'Anyone helping: if they can’t swallow or wake, call emergency services.',
      };
    case 'high_glucose':
      if (isWarning) return LATE_READING_ADVICE;
      return {
        heading: 'Follow your plan for highs',
        action: 'Test for ketones, and check that your patch is on and not leaking.',
        caution: KETONE_CAUTION,
      };
    case 'occlusion':
      return {
        heading: 'Replace your patch now',
        action:
          'Insulin can’t get through. Check your glucose and ketones, and follow your care plan.',
        caution: KETONE_CAUTION,
      };
    case 'patch_expired':
      return STOPPED_ADVICE;
    case 'low_reservoir':
      if (!isWarning) return STOPPED_ADVICE;
      return { heading: 'Plan your next patch', action: 'Have a new patch and insulin ready.' };
    case 'delivery_failed':
      return getDeliveryFailureAdvice(value);
    case 'no_delivery':
      return {
        heading: 'Restart your insulin',
        action:
          'Resume, start a new patch or follow your backup plan. Check your glucose and ketones.',
        caution: KETONE_CAUTION,
      };
    case 'lost_connection':
      return {
        heading: 'Reconnect your patch',
        action: 'Hold your phone next to the patch. It keeps its basal program meanwhile.',
      };
  }
}
