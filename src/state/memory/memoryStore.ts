import { createStore, type StoreApi } from 'zustand/vanilla';

import { EMPTY_MEMORY_VALUE, saveMemoryValue } from '../../db/memoryRepository';
import { evaluateExpression, serializeValue, toValueToken } from '../../engine';
import type { Persist } from '../persist';

/** Operands are stored text. Add and subtract return false when the result is out of range. */
export interface MemoryActions {
  addToMemory: (operand: string) => boolean;
  subtractFromMemory: (operand: string) => boolean;
  clearMemory: () => void;
}

export interface MemoryState {
  value: string;
  actions: MemoryActions;
}

export function createMemoryStore(initialValue: string, persist: Persist): StoreApi<MemoryState> {
  return createStore<MemoryState>((set, get) => {
    function setValue(value: string): void {
      set({ value });
      void persist('Couldn’t save the memory', (db) => saveMemoryValue(db, value));
    }

    function applyOperator(operator: '+' | '-', operand: string): boolean {
      const source = toValueToken(get().value) + operator + toValueToken(operand);
      const result = evaluateExpression(source, { angleUnit: 'rad' });
      if (result.ok) setValue(serializeValue(result.value));
      return result.ok;
    }

    return {
      value: initialValue,
      actions: {
        addToMemory: (operand) => applyOperator('+', operand),
        subtractFromMemory: (operand) => applyOperator('-', operand),
        clearMemory: () => setValue(EMPTY_MEMORY_VALUE),
      },
    };
  });
}
