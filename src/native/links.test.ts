import {Linking} from 'react-native';
import RNRestart from 'react-native-restart';
import {flushPromises} from '../../test/native/flushPromises';
import {createLinks} from './links';

const url = 'halqa://quiz/quiz-1';

function emitUrlEvent() {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  listener({url});
}

async function collectUrls(links) {
  await flushPromises();
  const urls = [];
  links.onOpen(value => urls.push(value));
  return urls;
}

beforeEach(() => {
  Linking.getInitialURL.mockResolvedValue(url);
});

test('gives the launch link to the first subscriber only', async () => {
  const links = createLinks();
  expect(await collectUrls(links)).toEqual([url]);
  expect(await collectUrls(links)).toEqual([]);
});

test('reports the launch link once when it also arrives as an event', async () => {
  const links = createLinks();
  emitUrlEvent();
  expect(await collectUrls(links)).toEqual([url]);
});

test('reports the same link again when it is opened later', async () => {
  const links = createLinks();
  await flushPromises();
  emitUrlEvent();
  expect(await collectUrls(links)).toEqual([url, url]);
});

test('does not replay the launch link after a language restart', async () => {
  RNRestart.getReason.mockResolvedValueOnce('layoutDirection');
  expect(await collectUrls(createLinks())).toEqual([]);
});
