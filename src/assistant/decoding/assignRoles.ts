import type { Entity } from '../entities/entity';
import type { Vocabulary } from './vocabulary';

/** What the search needs to know about a role of an intent. */
export interface RoleConstraint {
  id: string;
  kinds: readonly string[];
  isRepeatable?: boolean;
}

export interface RoleAssignment {
  /** One for each entity; null for an unused entity. */
  roles: (string | null)[];
  probability: number;
}

interface RoleOption {
  role: RoleConstraint | null;
  probability: number;
}

const BEAM_WIDTH = 4;
/** An option is tried when it has at least this share of the entity's best option. */
const MIN_RELATIVE_PROBABILITY = 0.02;
/** The probability that label smoothing leaves for the correct role during training. */
const MAX_ROLE_PROBABILITY = 0.98;

/** Returns the roles that entity can take, most probable first. */
export function listRoleOptions(
  entity: Entity,
  scores: Float32Array,
  roles: readonly RoleConstraint[],
  vocabulary: Vocabulary,
): RoleOption[] {
  return [null, ...roles.filter((role) => role.kinds.includes(entity.kind))]
    .map((role) => {
      const score = scores[vocabulary.roles.indexOf(role?.id ?? null)] ?? -Infinity;
      return { role, probability: Math.min(1, Math.exp(score) / MAX_ROLE_PROBABILITY) };
    })
    .sort((first, second) => second.probability - first.probability);
}

/** Returns the most probable ways to give each role to at most one entity, best first. */
export function assignRoles(
  entities: readonly Entity[],
  roleScores: readonly Float32Array[],
  roles: readonly RoleConstraint[],
  vocabulary: Vocabulary,
): RoleAssignment[] {
  let beam: RoleAssignment[] = [{ roles: [], probability: 1 }];
  entities.forEach((entity, entityIndex) => {
    const options = listRoleOptions(entity, roleScores[entityIndex], roles, vocabulary);
    const minProbability = options[0].probability * MIN_RELATIVE_PROBABILITY;
    beam = beam
      .flatMap((assignment) =>
        options
          .filter(
            ({ role }) => role === null || role.isRepeatable || !assignment.roles.includes(role.id),
          )
          .filter(
            ({ role, probability }, rank) =>
              role === null || rank === 0 || probability >= minProbability,
          )
          .map(({ role, probability }) => ({
            roles: [...assignment.roles, role?.id ?? null],
            probability: assignment.probability * probability,
          })),
      )
      .sort((first, second) => second.probability - first.probability)
      .slice(0, BEAM_WIDTH);
  });
  return beam;
}
