import { render, screen } from '@testing-library/react-native';
import { ZoomableImage } from '../../../src/modules/files/components/ZoomableImage';

jest.mock('expo-image', () => ({ Image: 'Image' }));

it('limits the decoded image to twice the size of the viewport', () => {
  render(<ZoomableImage uri="file:///site.jpg" label="site.jpg" onError={jest.fn()} />);

  const image = screen.getByLabelText('site.jpg');
  expect(image).not.toHaveProp('allowDownscaling', false);
  expect(image).toHaveStyle({ width: '200%', height: '200%' });
});
