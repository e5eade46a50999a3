import { addToDate, createDate, getDateParts, type CalendarDate } from '../../math/dates';
import type { DateEntity } from '../entities/entity';
import type { RoleAssignment } from './buildCandidate';

/** A start date without a year is taken to be past when it occurred within this many days. */
const RECENT_DAY_COUNT = 14;

function moveToYear(date: CalendarDate, year: number): CalendarDate {
  return createDate({ ...getDateParts(date), year }) ?? date;
}

function findLatestOccurrence(date: CalendarDate, limit: CalendarDate): CalendarDate {
  const { year } = getDateParts(limit);
  return moveToYear(date, moveToYear(date, year) <= limit ? year : year - 1);
}

function findEarliestOccurrence(date: CalendarDate, limit: CalendarDate): CalendarDate {
  const { year } = getDateParts(limit);
  return moveToYear(date, moveToYear(date, year) >= limit ? year : year + 1);
}

function resolveStart(
  start: DateEntity,
  end: DateEntity | undefined,
  isSinceQuestion: boolean,
  today: CalendarDate,
): CalendarDate {
  if (!start.isYearInferred) return start.value;
  if (end) return findLatestOccurrence(start.value, end.value);
  if (isSinceQuestion) return findLatestOccurrence(start.value, today);
  return findEarliestOccurrence(start.value, addToDate(today, -RECENT_DAY_COUNT, 'days') ?? today);
}

/**
 * The extractor reads a date without a year as its next occurrence. This moves such dates so that
 * the start precedes the end, and so that "since March 9" is in the past.
 */
export function resolveYears(
  assignments: readonly RoleAssignment[],
  hasEndRole: boolean,
  today: CalendarDate,
): RoleAssignment[] {
  const findDate = (roleId: string): DateEntity | undefined =>
    assignments.flatMap(({ entity, role }) =>
      role === roleId && entity.kind === 'date' ? [entity] : [],
    )[0];
  const [start, end] = [findDate('start_date'), findDate('end_date')];
  if (!start) return [...assignments];

  const startDate = resolveStart(start, end, hasEndRole, today);
  return assignments.map(({ entity, role }) => {
    if (entity === start) return { role, entity: { ...start, value: startDate } };
    if (entity !== end || !end.isYearInferred || start.isYearInferred) return { role, entity };
    return { role, entity: { ...end, value: findEarliestOccurrence(end.value, startDate) } };
  });
}
