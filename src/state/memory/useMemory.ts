import { useStore } from 'zustand';

import { EMPTY_MEMORY_VALUE } from '../../db/memoryRepository';
import { useAppState } from '../appStateContext';
import type { MemoryActions } from './memoryStore';

/** `value` is stored text. */
export function useMemory(): { value: string; isEmpty: boolean } {
  const value = useStore(useAppState().memoryStore, (state) => state.value);
  return { value, isEmpty: value === EMPTY_MEMORY_VALUE };
}

export function useMemoryActions(): MemoryActions {
  return useStore(useAppState().memoryStore, (state) => state.actions);
}
