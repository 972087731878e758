import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../testing';
import { lightTheme } from '../../styles';
import MarkdownText from './MarkdownText';

const TABLE = '| Drug | Dose |\n|-|-|\n| Warfarin | 5 mg |\n| Digoxin | 125 mcg |';
const EXACT_WHITESPACE = { normalizer: (text) => text };

it.each(['2*3*4', '5~10 mg every 4~6 h', 'Na <135 and K >5', '>5 mmol/L'])(
  'shows %j as written',
  async (markdown) => {
    await renderWithProviders(<MarkdownText markdown={markdown} />);

    expect(screen.getByText(markdown)).toBeOnTheScreen();
  },
);

it.each([
  ['**dose**', 'semibold'],
  ['*dose*', 'italic'],
  ['`dose`', 'monospace'],
])('sets %s in the %s font', async (markdown, family) => {
  await renderWithProviders(<MarkdownText markdown={markdown} />);

  expect(screen.getByText('dose')).toHaveStyle({ fontFamily: lightTheme.fontFamilies[family] });
});

it('gives a heading its role', async () => {
  await renderWithProviders(<MarkdownText markdown="## Dose" />);

  expect(screen.getByRole('heading', { name: 'Dose' })).toBeOnTheScreen();
});

it('passes the address of an image to no element', async () => {
  await renderWithProviders(<MarkdownText markdown="![A cuff](https://example.org/cuff.png)" />);

  expect(screen.getByText('A cuff')).toBeOnTheScreen();
  expect(JSON.stringify(screen.toJSON())).not.toContain('example.org');
});

it.each(['Give 5 mg now', 'Give **5** mg now'])('binds the unit in %j', async (markdown) => {
  await renderWithProviders(<MarkdownText markdown={markdown} />);

  expect(screen.getByText('Give 5\u00A0mg now', EXACT_WHITESPACE)).toBeOnTheScreen();
});

it('keeps a range on one line', async () => {
  await renderWithProviders(<MarkdownText markdown="2–3 cm" />);

  expect(screen.getByText('2–\u20603\u00A0cm', EXACT_WHITESPACE)).toBeOnTheScreen();
});

it('reports the zero-based index of a pressed citation', async () => {
  const handleCitationPress = jest.fn();
  await renderWithProviders(
    <MarkdownText
      markdown="Rest. [1][2]"
      citationCount={2}
      onCitationPress={handleCitationPress}
    />,
  );

  fireEvent.press(screen.getByRole('link', { name: 'Open source 2' }));

  expect(handleCitationPress).toHaveBeenCalledWith(1);
});

it.each(['', 'One\n\nTwo **thr', TABLE])('shows one dot while %j streams', async (markdown) => {
  await renderWithProviders(<MarkdownText markdown={markdown} isStreaming />);

  expect(screen.getAllByTestId('streaming-dot').length).toBe(1);
});

it('shows no dot after a complete answer', async () => {
  await renderWithProviders(<MarkdownText markdown="Rest." />);

  expect(screen.queryByTestId('streaming-dot')).not.toBeOnTheScreen();
});

it('highlights a single table row', async () => {
  await renderWithProviders(<MarkdownText markdown={TABLE} highlightedBlockIndex={2} />);

  expect(screen.getByTestId('highlighted-block')).toHaveTextContent('Digoxin125 mcg');
});

it('calls onHighlight once for each newly highlighted block', async () => {
  const handleHighlight = jest.fn();
  const createElement = (blockIndex) => (
    <MarkdownText
      markdown={'One\n\nTwo'}
      highlightedBlockIndex={blockIndex}
      onHighlight={() => handleHighlight(blockIndex)}
    />
  );
  await renderWithProviders(createElement(0));

  screen.rerender(createElement(0));
  screen.rerender(createElement(1));

  expect(handleHighlight.mock.calls).toEqual([[0], [1]]);
});
