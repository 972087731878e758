import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../testing';
import AppModal from './AppModal';
import AppText from './AppText';

function ModalScreen({ visibilities }) {
  return (
    <>
      <AppText>Background</AppText>
      {visibilities.map((visible, index) => (
        <AppModal key={index} visible={visible} label="Dialog">
          <AppText>{`Content ${index}`}</AppText>
        </AppModal>
      ))}
    </>
  );
}

it('hides the background from screen readers while it is visible', async () => {
  await renderWithProviders(<ModalScreen visibilities={[true]} />);

  expect(await screen.findByText('Content 0')).toBeOnTheScreen();
  expect(screen.queryByText('Background')).not.toBeOnTheScreen();
});

it('keeps the background hidden while another modal is visible', async () => {
  await renderWithProviders(<ModalScreen visibilities={[true, true]} />);

  screen.rerender(<ModalScreen visibilities={[true]} />);

  expect(screen.queryByText('Background')).not.toBeOnTheScreen();
});

it.each([
  ['closes', [false]],
  ['unmounts', []],
])('restores the background when it %s', async (_, visibilities) => {
  await renderWithProviders(<ModalScreen visibilities={[true]} />);

  screen.rerender(<ModalScreen visibilities={visibilities} />);

  expect(screen.getByText('Background')).toBeOnTheScreen();
});
