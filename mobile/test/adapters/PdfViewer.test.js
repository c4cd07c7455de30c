import { render, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { PdfViewer } from '../../src/adapters/PdfViewer';

jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fs: { dirs: { CacheDir: '/cache' }, unlink: jest.fn() },
}));

const SOURCE = { uri: 'https://chairwell.test/media/1', headers: { Authorization: 'Bearer token' } };
const sendRequest = jest.fn(() => ({ progress: async () => ({ respInfo: { status: 404 } }) }));

/** Renders the viewer, whose download returns 404, and returns the error that it reports. */
async function renderViewer() {
  const onError = jest.fn();
  jest.spyOn(Image, 'resolveAssetSource').mockImplementation((source) => source);
  ReactNativeBlobUtil.config.mockReturnValue({ fetch: sendRequest });
  render(<PdfViewer source={SOURCE} onError={onError} />);
  await waitFor(() => expect(onError).toHaveBeenCalled());
  return onError.mock.lastCall[0];
}

test('the download sends the Authorization header', async () => {
  await renderViewer();

  expect(sendRequest).toHaveBeenLastCalledWith('GET', SOURCE.uri, SOURCE.headers, '');
});

test('the download validates the TLS certificate', async () => {
  await renderViewer();

  expect(ReactNativeBlobUtil.config).toHaveBeenLastCalledWith(expect.objectContaining({ trusty: false }));
});

test('the download goes to a path that deleteAccountFiles clears', async () => {
  await renderViewer();

  expect(ReactNativeBlobUtil.config.mock.lastCall[0].path).toMatch(/^\/cache\/\w+\.pdf\.tmp$/);
});

test('a failed download is reported to onError', async () => {
  expect(await renderViewer()).toMatchObject({ status: 404 });
});
