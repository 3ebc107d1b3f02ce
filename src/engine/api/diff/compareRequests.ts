import { mapSides, SIDES } from '../../schema/comparison/sides';
import { getMessageRole } from '../createRouter';
import {
  createMissTest,
  locateMember,
  type Finding,
  type MessageContext,
  type OperationContext,
  type Subject,
} from './changes';
import { compareContents } from './compareContents';
import { compareFormMediaTypes } from './compareFormMediaTypes';
import { compareParameters } from './compareParameters';
import { comparePresence } from './comparePresence';
import { alignFormFields } from './formFields';
import { isOnBothSides } from './pairItems';

function compareRequestBodies(context: MessageContext): void {
  const { operations, role } = context;
  const bodies = mapSides(operations, ({ requestBody }) => requestBody);
  const subject: Subject = {
    ...locateMember(bodies, operations),
    category: 'operations',
    field: 'request body',
    role,
    location: 'request body',
    isCarriedBy: ({ routes }) =>
      SIDES.some(side => routes[side].ok && routes[side].route.messageKind === 'request'),
  };
  const finding = comparePresence(bodies, role, 'request body', 'requestBody');
  if (finding !== null) {
    // Each of its media types is removed with it.
    const removal: Partial<Finding> = bodies.candidate === null ? { severity: 'breaking' } : {};
    context.addChange(subject, { ...finding, ...removal, affects: createMissTest('body') });
  }
  if (isOnBothSides(bodies)) {
    compareContents(context, bodies);
  }
}

export function compareRequests(operationContext: OperationContext): void {
  const operations = mapSides(operationContext.operations, (_, side) =>
    alignFormFields(operationContext, side),
  );
  const context: MessageContext = {
    ...operationContext,
    operations,
    messageKind: 'request',
    role: getMessageRole(operations.candidate, 'request'),
    statuses: null,
  };
  const parameters = mapSides(operations, operation => operation.parameters);
  compareParameters(context, parameters, operations);
  compareRequestBodies(context);
  compareFormMediaTypes({ ...context, operations: operationContext.operations });
}
