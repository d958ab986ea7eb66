import { useState } from 'react';
import { LANES, type Lane, type Lanes } from '../../utils/vendor-mode/lanes';

const getDefaultLane = (lanes: Lanes) =>
  LANES.find(lane => lane !== 'later' && lanes[lane].length > 0) ?? 'new';

/** When order counts change and the selected lane is empty, selects today's first non-empty lane. */
export function useSelectedLane(lanes: Lanes) {
  const [selectedLane, setSelectedLane] = useState<Lane>('new');
  const [previousCounts, setPreviousCounts] = useState('');

  const counts = LANES.map(lane => lanes[lane].length).join();
  if (counts !== previousCounts) {
    setPreviousCounts(counts);
    if (lanes[selectedLane].length === 0) setSelectedLane(getDefaultLane(lanes));
  }
  return [selectedLane, setSelectedLane] as const;
}
