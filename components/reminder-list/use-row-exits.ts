import type { FlashListRef } from '@shopify/flash-list';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useState, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { ListItem } from '@/domain/list-items';
import { waitForQueries } from '@/hooks/query-client';
import { waitForDuration } from '@/utils/timers';

import { CELL_MOVE_DURATION_MS } from './AnimatedCell';

export const EXIT_DURATION_MS = 250;

/** "toggle" leaves to the right and "delete" to the left. */
export type RowExit = 'toggle' | 'delete';

/** `command` starts immediately and resolves to whether it changed the reminder. */
export type RunWithExit = (
  id: string,
  exit: RowExit,
  command: () => Promise<boolean>,
) => Promise<void>;

interface RowExits {
  items: ListItem[];
  exits: Record<string, RowExit>;
  isAnimating: boolean;
  runWithExit: RunWithExit;
}

/** Holds the list's items while rows animate out, then lets the other rows close the gap. */
export function useRowExits(
  latestItems: ListItem[],
  listRef: RefObject<FlashListRef<ListItem> | null>,
): RowExits {
  const queryClient = useQueryClient();
  const isMotionReduced = useReducedMotion();
  const [exits, setExits] = useState<Record<string, RowExit>>({});
  const [animationCount, setAnimationCount] = useState(0);
  const [items, setItems] = useState(latestItems);
  if (items !== latestItems && Object.keys(exits).length === 0) setItems(latestItems);

  const runWithExit = useCallback<RunWithExit>(
    async (id, exit, command) => {
      setExits((current) => ({ ...current, [id]: exit }));
      if (isMotionReduced) setItems((current) => current.filter(({ key }) => key !== id));
      else setAnimationCount((count) => count + 1);
      const animation = waitForDuration(isMotionReduced ? 0 : EXIT_DURATION_MS);
      if (await command()) await Promise.all([animation, waitForQueries(queryClient)]);

      listRef.current?.prepareForLayoutAnimationRender();
      setExits(({ [id]: _finishedExit, ...remaining }) => remaining);
      if (isMotionReduced) return;
      await waitForDuration(2 * CELL_MOVE_DURATION_MS);
      setAnimationCount((count) => count - 1);
    },
    [isMotionReduced, listRef, queryClient],
  );

  return { items, exits, isAnimating: animationCount > 0, runWithExit };
}
