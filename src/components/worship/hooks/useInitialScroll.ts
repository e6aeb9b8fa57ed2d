import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';

/** Ends the attempts for a row that cannot reach the top, near the end of a tall window. */
const MAX_ATTEMPT_COUNT = 10;

/**
 * Scrolls a FlashList until row `index` rests at its top edge. Each scroll measures rows whose
 * heights were estimates, which moves that row; the list's own `initialScrollIndex` stops
 * following it after 100 ms, several rows away on a slow device.
 */
export function useInitialScroll(index: number, onPositioned: () => void) {
  const ref = useRef<FlashListRef<number>>(null);
  const scrollOffset = useRef(0);
  const [isPositioned, setIsPositioned] = useState(index === 0);

  const scrollToRow = async () => {
    const list = ref.current;
    if (!list || isPositioned) {
      return;
    }
    const getRowOffset = () => list.getFirstItemOffset() + (list.getLayout(index)?.y ?? 0);
    for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
      const previousRowOffset = getRowOffset();
      await list.scrollToIndex({ index, animated: false });
      const rowOffset = getRowOffset();
      if (rowOffset === previousRowOffset && Math.abs(scrollOffset.current - rowOffset) <= 1) {
        break;
      }
    }
    setIsPositioned(true);
    onPositioned();
  };

  const scrollProps = {
    onLoad: scrollToRow,
    onScroll: ({ nativeEvent }) => {
      scrollOffset.current = nativeEvent.contentOffset.y;
    },
    // Until then the list would hold some other row in view.
    maintainVisibleContentPosition: { disabled: !isPositioned },
  } satisfies Partial<FlashListProps<number>>;
  return { isPositioned, listProps: { ref, ...scrollProps } };
}
