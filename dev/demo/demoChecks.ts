import type { Annotation, Side } from '../../src/types/records';

export interface DemoCheck {
  profileName: 'Mia' | 'Leo';
  title: string;
  daysAgo: number;
  /** One photo per entry. */
  sides: Side[];
  details?: string;
  notes?: string;
}

/** Also gets a video, an annotated photo and a voice note. */
export const LATEST_DEMO_CHECK: DemoCheck = {
  profileName: 'Mia',
  title: 'Evening check',
  daysAgo: 0,
  sides: ['left', 'left', 'right', 'right', 'right'],
  details: 'Says it feels “full”. Slept through the night.',
};

export const EARLIER_DEMO_CHECKS: DemoCheck[] = [
  {
    profileName: 'Mia',
    title: 'After swimming',
    daysAgo: 2,
    sides: ['right', 'right', 'right'],
    details: 'An hour in the pool this morning.',
    notes: 'Dried both ears with a towel. No complaints at bedtime.',
  },
  {
    profileName: 'Mia',
    title: 'Tugging at her ear',
    daysAgo: 5,
    sides: ['right', 'right', 'right', 'right'],
    notes: 'Booked a visit for next week.',
  },
  {
    profileName: 'Mia',
    title: 'First look',
    daysAgo: 7,
    sides: ['left', 'right'],
  },
  {
    profileName: 'Mia',
    title: 'Trying the otoscope',
    daysAgo: 20,
    sides: ['other'],
  },
  {
    profileName: 'Leo',
    title: 'Before the flight',
    daysAgo: 3,
    sides: ['left', 'right'],
  },
  {
    profileName: 'Leo',
    title: 'Runny nose',
    daysAgo: 16,
    sides: ['left', 'left'],
  },
];

export const DEMO_ANNOTATIONS: Pick<
  Annotation,
  'kind' | 'points' | 'color' | 'text'
>[] = [
  {
    kind: 'ellipse',
    points: [0.33, 0.33, 0.72, 0.65],
    color: '#FFD84D',
    text: null,
  },
  {
    kind: 'arrow',
    points: [0.18, 0.82, 0.35, 0.63],
    color: '#FFD84D',
    text: null,
  },
  { kind: 'label', points: [0.2, 0.87], color: '#FFD84D', text: 'Same area' },
  {
    kind: 'note',
    points: [0.77, 0.27],
    color: '#5CC8FF',
    text: 'Ask about this at the visit',
  },
];
