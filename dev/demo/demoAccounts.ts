import type { BasalSegment, Settings } from '../../lib/api/types';

/** The server's dev entry creates these accounts, and Dana's shares with both wearers. */
export const DEMO_ACCOUNTS = {
  mia: { email: 'mia@example.com', label: 'Mia (wearer)' },
  theo: { email: 'theo@example.com', label: 'Theo (wearer)' },
  dana: { email: 'dana@example.com', label: 'Dana (guardian)' },
} as const;

export type DemoAccountName = keyof typeof DEMO_ACCOUNTS;

export const DEMO_PASSWORD = 'kindose-demo';

export interface DemoProfile {
  /** Seeds the random numbers. */
  seed: number;
  therapy: { [Key in 'targetMgdl' | 'carbRatio' | 'sensitivity']: NonNullable<Settings[Key]> };
  /** The patch always runs the first program. */
  programs: [DemoProgram, ...DemoProgram[]];
  meanMgdl: number;
}

export interface DemoProgram {
  name: string;
  segments: BasalSegment[];
}

export const DEMO_PROFILES = {
  mia: {
    seed: 7,
    therapy: { targetMgdl: 110, carbRatio: 10, sensitivity: 50 },
    programs: [
      {
        name: 'Weekday',
        segments: [
          { startHour: 0, rateUh: 0.65 },
          { startHour: 4, rateUh: 0.95 },
          { startHour: 9, rateUh: 0.8 },
          { startHour: 18, rateUh: 0.85 },
          { startHour: 22, rateUh: 0.7 },
        ],
      },
      {
        name: 'Weekend',
        segments: [
          { startHour: 0, rateUh: 0.65 },
          { startHour: 6, rateUh: 0.85 },
          { startHour: 11, rateUh: 0.7 },
        ],
      },
    ],
    meanMgdl: 124,
  },
  theo: {
    seed: 23,
    therapy: { targetMgdl: 120, carbRatio: 15, sensitivity: 70 },
    programs: [
      {
        name: 'School days',
        segments: [
          { startHour: 0, rateUh: 0.45 },
          { startHour: 5, rateUh: 0.6 },
          { startHour: 10, rateUh: 0.5 },
        ],
      },
    ],
    meanMgdl: 138,
  },
} satisfies Partial<Record<DemoAccountName, DemoProfile>>;
