import { mapSides, SIDES, type Sides } from '../../schema/comparison/sides';
import type { MessageRole } from '../../schema/types';
import { getMessageRole } from '../createRouter';
import type { ApiResponse } from '../types';
import {
  createMissTest,
  createPresenceTest,
  locateMember,
  type Rule,
  type MessageContext,
  type OperationContext,
  type Subject,
} from './changes';
import { compareContents, compareContentSchemas } from './compareContents';
import { compareParameters } from './compareParameters';
import { getLatest, isOnBothSides, pairItems } from './pairItems';

function isSuccess({ status }: ApiResponse): boolean {
  return status.startsWith('2');
}

function findRange(responses: ApiResponse[], { status }: ApiResponse): ApiResponse | null {
  return responses.find(response => response.status === `${status[0]}XX`) ?? null;
}

/** A status that one side lacks is paired with that side's range for it, if there is one. */
function pairResponses(responses: Sides<ApiResponse[]>): Sides<ApiResponse | null>[] {
  const pairs = pairItems(responses, ({ status }) => status).map(pair =>
    mapSides(pair, (response, side) => response ?? findRange(responses[side], getLatest(pair))),
  );
  return pairs.filter(
    pair =>
      isOnBothSides(pair) ||
      !pairs.some(other => isOnBothSides(other) && SIDES.some(side => other[side] === pair[side])),
  );
}

function getRemovalRule(response: ApiResponse, siblings: ApiResponse[], role: MessageRole): Rule {
  if (isSuccess(response)) {
    return {
      severity: 'breaking',
      direction: 'tighten',
      message: 'Success status removed',
      consequence:
        role === 'outgoing'
          ? 'Clients that check for this status will take a success for a failure.'
          : 'Clients that answer with this status will no longer be understood.',
    };
  }
  const mayBeSuccess = response.status < '4' || response.status === 'default';
  const needsReview = role === 'incoming' || (mayBeSuccess && !siblings.some(isSuccess));
  return {
    severity: needsReview ? 'review' : 'safe',
    direction: 'tighten',
    message: 'Status removed',
    consequence: needsReview
      ? 'Check that clients do not depend on this status.'
      : 'Clients that handle it keep working.',
  };
}

function getStatusRule(
  { baseline, candidate }: Sides<ApiResponse | null>,
  siblings: ApiResponse[],
  role: MessageRole,
): Rule {
  if (baseline === null) {
    const consequence = 'The existing statuses are not affected.';
    return { severity: 'safe', direction: 'loosen', message: 'New status', consequence };
  }
  if (candidate === null) {
    return getRemovalRule(baseline, siblings, role);
  }
  const isWidened = candidate.status.endsWith('XX');
  const needsReview = isSuccess(baseline) && isWidened === (role === 'outgoing');
  return {
    severity: needsReview ? 'review' : 'safe',
    direction: isWidened ? 'loosen' : 'tighten',
    message: isWidened ? 'Now part of a range of statuses' : 'Now listed as an exact status',
    consequence: needsReview
      ? 'Check that clients do not depend on an exact status.'
      : 'Existing clients keep working.',
  };
}

function compareStatuses(
  context: OperationContext,
  pair: Sides<ApiResponse | null>,
  role: MessageRole,
): void {
  const statuses = mapSides(pair, response => response?.status ?? null);
  if (statuses.baseline === statuses.candidate) {
    return;
  }
  const { status } = pair.baseline ?? getLatest(pair);
  const subject: Subject = {
    ...locateMember(pair, context.operations),
    category: 'operations',
    field: `${status} response`,
    role,
    location: `${status} response`,
    isCarriedBy: ({ routes }) =>
      SIDES.some(
        side =>
          routes[side].ok && pair[side] !== null && routes[side].route.status === statuses[side],
      ),
  };
  const createImpactTest = isOnBothSides(pair) ? createMissTest : createPresenceTest;
  context.addChange(subject, {
    ...getStatusRule(pair, context.operations.baseline.responses, role),
    keyword: 'responses',
    key: status,
    beforeText: statuses.baseline,
    afterText: statuses.candidate,
    affects: createImpactTest('status', 'body', 'mediaType'),
  });
}

function createMessageContext(
  context: OperationContext,
  pair: Sides<ApiResponse>,
  role: MessageRole,
): MessageContext {
  const statuses = mapSides(pair, ({ status }) => status);
  return { ...context, messageKind: 'response', role, statuses };
}

export function compareResponses(context: OperationContext): void {
  const role = getMessageRole(context.operations.candidate, 'response');
  const responses = mapSides(context.operations, operation => operation.responses);
  const defaultResponse = responses.candidate.find(({ status }) => status === 'default');
  for (const pair of pairResponses(responses)) {
    compareStatuses(context, pair, role);
    if (isOnBothSides(pair)) {
      const message = createMessageContext(context, pair, role);
      const headers = mapSides(pair, response => response.headers);
      compareParameters(message, headers, pair);
      compareContents(message, pair);
    } else if (pair.baseline !== null && !isSuccess(pair.baseline) && defaultResponse) {
      // The status can still be sent, and `default` now describes its body.
      const bodies = { baseline: pair.baseline, candidate: defaultResponse };
      compareContentSchemas(createMessageContext(context, bodies, role), bodies);
    }
  }
}
