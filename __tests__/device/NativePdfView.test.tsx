import { render, screen } from '@testing-library/react-native';
import { NativePdfView } from '../../src/device/NativePdfView';

it('opens the local file with certificate checks on', () => {
  render(<NativePdfView uri="file:///plan.pdf" label="plan.pdf" onError={jest.fn()} />);

  expect(screen.root.props).toMatchObject({
    source: { uri: 'file:///plan.pdf' },
    trustAllCerts: false,
  });
});
