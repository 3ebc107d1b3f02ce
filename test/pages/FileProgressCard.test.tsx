import { render, screen } from '@testing-library/react-native';
import { FileProgressCard } from '../../src/pages/shared/fileJobs/FileProgressCard';

function createCard(completedCount: number) {
  const progress = { completedCount, totalCount: 100 };
  return (
    <FileProgressCard title="Scan" caption="9 checked" progressLabel="Scan" progress={progress} />
  );
}

test('the time left follows the caption, and ignores the time before any progress', () => {
  const now = jest.spyOn(Date, 'now').mockReturnValue(0);
  render(createCard(0));
  now.mockReturnValue(5000);
  screen.rerender(createCard(10));

  now.mockReturnValue(7000);
  screen.rerender(createCard(20));

  expect(screen.getByText('9 checked · about 20 s left')).toBeOnTheScreen();
  now.mockRestore();
});
