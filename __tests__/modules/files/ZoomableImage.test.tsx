import { fireEvent, render, screen } from '@testing-library/react-native';
import { ZoomableImage } from '../../../src/modules/files/components/ZoomableImage';

jest.mock('expo-image', () => ({ Image: 'Image' }));

it.each([
  [4000, 3000, false],
  [8160, 6120, true],
])('sets allowDownscaling for a %i×%i image to %s', (width, height, isDownscalingExpected) => {
  render(<ZoomableImage uri="file:///site.jpg" label="site.jpg" onError={jest.fn()} />);

  fireEvent(screen.getByLabelText('site.jpg'), 'load', { source: { width, height } });

  expect(screen.getByLabelText('site.jpg')).toHaveProp('allowDownscaling', isDownscalingExpected);
});
