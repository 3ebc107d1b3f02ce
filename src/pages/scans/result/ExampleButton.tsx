import type { ReactElement } from 'react';
import { Button } from '../../../Components/controls/Button';
import { formatQuantity } from '../../../models/formatCount';
import { useReplay } from '../../shared/replay/useReplay';
import type { ExampleState } from './useScanExamples';

type ExampleButtonProps = { examples: ExampleState; onPickFile(): void };

/** The next step after a scan. */
export function ExampleButton({ examples, onPickFile }: ExampleButtonProps): ReactElement {
  const { isReplaying } = useReplay();
  switch (examples.status) {
    case 'none':
      return <Button variant="secondary" label="Scan another file" onPress={onPickFile} />;
    case 'expired':
      return <Button variant="secondary" label="Scan again" onPress={onPickFile} />;
    case 'available':
      return (
        <Button
          label={`Add ${formatQuantity(examples.addableCount || examples.exampleCount, 'example')} to the corpus`}
          isDisabled={examples.addableCount === 0}
          onPress={examples.addExamples}
        />
      );
    case 'added':
      // The evidence exists once the examples have been replayed.
      return (
        <Button
          label={isReplaying ? 'Replaying…' : 'See the evidence'}
          isDisabled={isReplaying}
          onPress={examples.showEvidence}
        />
      );
  }
}
