import type { FormatOptions } from '../../engine';
import type { ToolId } from '../../tool-catalog';
import type { Candidate } from '../interpretation';

/** The parts of a history entry that a label is composed from. */
export type LabelSubject =
  | { kind: 'calc'; source: string; formatOptions: FormatOptions }
  | { kind: 'ai'; question: string; candidate: Candidate | null; caption: string }
  | { kind: 'tool'; toolId: ToolId; summary: string; caption: string };
