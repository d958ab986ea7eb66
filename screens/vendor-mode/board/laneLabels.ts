import type { Lane } from '../../../utils/vendor-mode/lanes';

export const LANE_LABELS: Record<Lane, { name: string; empty: string; hint: string }> = {
  new: {
    name: 'New',
    empty: 'No new orders',
    hint: 'They appear here by themselves, and your screen stays on.',
  },
  preparing: {
    name: 'Preparing',
    empty: 'Nothing to prepare',
    hint: 'Orders that you accept come here, soonest first.',
  },
  ready: {
    name: 'Ready',
    empty: 'Nothing ready or out',
    hint: 'Orders wait here until they are collected or delivered.',
  },
  later: {
    name: 'Later',
    empty: 'Nothing for later days',
    hint: 'Accepted orders wait here until their day comes.',
  },
};
