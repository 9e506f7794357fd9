import { observer } from 'mobx-react-lite';
import { SegmentedControl } from '../../../components/inputs/SegmentedControl';
import { StatusPanel } from '../../../components/status/StatusPanel';
import { usePalette } from '../../../hooks/usePalette';
import { SIDE_PHRASES, SIDE_SEGMENTS } from '../../../utils/labels';
import type { CompareStore } from '../../../stores/compare/CompareStore';
import type { JSX } from 'react';

export const NotEnoughChecks = observer(function NotEnoughChecks({
  store,
}: {
  store: CompareStore;
}): JSX.Element {
  const palette = usePalette();
  return (
    <>
      <SegmentedControl
        label="Side"
        segments={SIDE_SEGMENTS}
        selectedValue={store.side}
        onSelect={store.selectSide}
        overlaySelectionColor={palette.text}
      />
      <StatusPanel
        icon="compare-horizontal"
        title="Two Checks needed"
        message={`Compare needs two Checks with pictures of the ${SIDE_PHRASES[store.side]}. Choose another side, or come back after the next Check.`}
        fillsSpace
      />
    </>
  );
});
