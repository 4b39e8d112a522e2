import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme/theme';

export interface TrendModule {
  /** The props that give a `ModuleCard` its label row. */
  card: { label: string; icon: IconName; tone: Tone };
  /** What the user calls one record, in lower case. */
  noun: string;
  emptyMessage: string;
}

export const MODULES = {
  weight: {
    card: { label: 'Weight', icon: 'scale', tone: 'accent' },
    noun: 'weight',
    emptyMessage: 'See your trend after two entries.',
  },
  mood: {
    card: { label: 'Mood', icon: 'happy', tone: 'warning' },
    noun: 'mood',
    emptyMessage: 'One tap a day is enough.',
  },
  energy: {
    card: { label: 'Energy', icon: 'flash', tone: 'premium' },
    noun: 'energy',
    emptyMessage: 'Rate each day from 1 to 5.',
  },
  sleep: {
    card: { label: 'Sleep', icon: 'moon', tone: 'sleep' },
    noun: 'night',
    emptyMessage: 'Hours and quality, night by night.',
  },
} satisfies Record<string, TrendModule>;

export const STEPS_CARD: TrendModule['card'] = {
  label: 'Steps',
  icon: 'footsteps',
  tone: 'success',
};
