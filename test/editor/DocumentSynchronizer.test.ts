import { DocumentSynchronizer } from '../../src/editor/DocumentSynchronizer';

function createSynchronizer(text) {
  const messages = [];
  const synchronizer = new DocumentSynchronizer(text, message => messages.push(message));
  synchronizer.sendDocument();
  messages.length = 0;
  return { synchronizer, messages };
}

function createInsertion(sequenceNumber, offset, text, documentId = 1) {
  const changes = [{ startOffset: offset, endOffset: offset, text }];
  return { type: 'change', documentId, sequenceNumber, changes };
}

test('consecutive changes build on each other', () => {
  const { synchronizer } = createSynchronizer('[]');
  synchronizer.receiveChange(createInsertion(1, 1, '1'));

  expect(synchronizer.receiveChange(createInsertion(2, 2, '2'))).toBe('[12]');
});

test('an echo that lags behind the latest keystroke does not replace the document', () => {
  const { synchronizer, messages } = createSynchronizer('[]');
  synchronizer.receiveChange(createInsertion(1, 1, '1'));
  synchronizer.receiveChange(createInsertion(2, 2, '2'));

  synchronizer.receiveOwnerText('[]');
  synchronizer.receiveOwnerText('[1]');
  synchronizer.receiveOwnerText('[12]');

  expect(messages).toEqual([]);
});

test('a text that was never reported replaces the document', () => {
  const { synchronizer, messages } = createSynchronizer('[]');

  synchronizer.receiveOwnerText('{}');

  expect(messages).toEqual([
    { type: 'setDocument', documentId: 2, text: '{}', appliedSequenceNumber: 0 },
  ]);
});

test('a return to an earlier, confirmed text replaces the document', () => {
  const { synchronizer, messages } = createSynchronizer('[]');
  synchronizer.receiveOwnerText(synchronizer.receiveChange(createInsertion(1, 1, '1')));
  synchronizer.receiveOwnerText(synchronizer.receiveChange(createInsertion(2, 2, '2')));

  synchronizer.receiveOwnerText('[1]');

  expect(messages).toEqual([
    { type: 'setDocument', documentId: 2, text: '[1]', appliedSequenceNumber: 2 },
  ]);
});

test('a change to a replaced document is ignored', () => {
  const { synchronizer } = createSynchronizer('[]');
  synchronizer.receiveOwnerText('{}');

  expect(synchronizer.receiveChange(createInsertion(1, 1, '1'))).toBeNull();
});

test('a gap in the sequence sends the last known text again', () => {
  const { synchronizer, messages } = createSynchronizer('[]');

  synchronizer.receiveChange(createInsertion(2, 2, '2'));

  expect(messages).toEqual([
    { type: 'setDocument', documentId: 2, text: '[]', appliedSequenceNumber: 0 },
  ]);
});

test('a change during a pause is left for the page to repeat', () => {
  const { synchronizer, messages } = createSynchronizer('[]');
  synchronizer.pauseChanges();
  synchronizer.receiveChange(createInsertion(1, 1, '1'));

  synchronizer.resumeChanges();

  expect(messages).toEqual([
    { type: 'setDocument', documentId: 2, text: '[]', appliedSequenceNumber: 0 },
  ]);
});

test('a change that is undone before its echo is reverted in the page', () => {
  const { synchronizer, messages } = createSynchronizer('[]');
  synchronizer.receiveChange(createInsertion(1, 1, '1'));
  synchronizer.pauseChanges();
  synchronizer.receiveOwnerText('[]');

  synchronizer.resumeChanges();

  expect(messages).toEqual([
    { type: 'setDocument', documentId: 2, text: '[]', appliedSequenceNumber: 1 },
  ]);
});

test('a replacement during a pause is sent once', () => {
  const { synchronizer, messages } = createSynchronizer('[]');
  synchronizer.pauseChanges();
  synchronizer.receiveOwnerText('{}');

  synchronizer.resumeChanges();

  expect(messages).toHaveLength(1);
});
