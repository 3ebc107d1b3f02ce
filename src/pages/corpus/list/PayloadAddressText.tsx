import type { ReactElement } from 'react';
import { formatWrappablePointer } from '../../../Components/formatters/formatLongPointer';
import { Text } from '../../../Components/primitives/Text';
import { formatAddress, formatExchangeBody } from '../../../models/formatAddress';
import type { Payload } from '../../../models/payload';

/** A payload's call or assignment, in an API project. */
export function PayloadAddressText({ payload }: { payload: Payload }): ReactElement {
  const { fileName, exchange, assignment } = payload;
  if (assignment !== undefined || exchange === undefined) {
    return (
      <Text variant="captionMedium" color={assignment ? 'accent' : 'stillFailing'}>
        {formatWrappablePointer(formatAddress(payload))}
      </Text>
    );
  }
  // The name that an import gives has the method and the path already.
  const isCallInName = fileName.startsWith(`${exchange.method} ${exchange.path} (`);
  const callText = isCallInName ? formatExchangeBody(exchange) : formatAddress(payload);
  return (
    <Text variant="caption" color="textSecondary" truncate="middle">
      {isCallInName && exchange.host !== '' ? `${callText} · ${exchange.host}` : callText}
    </Text>
  );
}
