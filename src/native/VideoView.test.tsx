import {render, screen} from '@testing-library/react-native';
import {VideoView} from './VideoView';

const url = 'https://api.example.org/media/clip.mp4';

test('plays the URL with controls', () => {
  render(<VideoView url={url} onError={() => {}} />);
  expect(screen.getByTestId('video').props).toMatchObject({
    source: {uri: url},
    controls: true,
  });
});

test('reports a playback error', () => {
  const onError = jest.fn();
  render(<VideoView url={url} onError={onError} />);
  screen.getByTestId('video').props.onError();
  expect(onError).toHaveBeenCalledTimes(1);
});
