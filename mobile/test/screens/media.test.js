import { BYTES_PER_MEGABYTE } from '@chairwell/common/limits.js';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { backend, factories, setUpBackend } from '../support/backend';
import { setNetworkConnected } from '../support/fakeNetInfo';
import { fillField, findHeading, pressButton } from '../support/interactions';
import { mockCamera, mockPdfSelection, mockPhotoSelection } from '../support/pickers';
import { renderApp } from '../support/renderApp';

setUpBackend();

async function createPortfolio(captions = []) {
  const account = await factories.createProfessional(backend);
  for (const caption of captions) {
    await factories.uploadMedia(account, { caption });
  }
  return account;
}

async function openEditor({ path = '/edit-portfolio', captions } = {}) {
  const account = await createPortfolio(captions);
  return { account, services: await renderApp({ account, path }) };
}

async function addPhotos(photos) {
  await mockPhotoSelection(photos);
  await pressButton('Add photos');
  await pressButton('Choose from your photos');
}

function findButton(name) {
  return screen.findByRole('button', { name });
}

async function runAccessibilityAction(name, actionName) {
  fireEvent(await findButton(name), 'accessibilityAction', { nativeEvent: { actionName } });
}

/** Lets the next POST reach the server, but fails it in the app, like a timeout. */
function dropNextResponse({ api }) {
  const sendPost = api.post;
  jest.spyOn(api, 'post').mockImplementationOnce(async (...parameters) => {
    await sendPost(...parameters);
    throw Object.assign(new Error('timeout'), { code: 'unreachable' });
  });
}

describe('acceptance check 10: uploading a 20 MB image', () => {
  test('it is refused with a size message', async () => {
    await openEditor({ path: '/edit-profile' });

    await addPhotos([{ fileSize: 20 * BYTES_PER_MEGABYTE }]);

    expect(await screen.findByText(/too large.*10 MB/)).toBeOnTheScreen();
  });

  test('only the other photos of the selection are uploaded', async () => {
    const { account } = await openEditor();

    await addPhotos([{ fileSize: 20 * BYTES_PER_MEGABYTE }, {}, {}]);

    await findButton('Photo 2 of 2');
    expect(await factories.listOwnMedia(account, 'portfolio')).toHaveLength(2);
  });
});

describe('a failed upload', () => {
  async function failUpload(services, name) {
    dropNextResponse(services);
    await addPhotos([{ name }]);
    await findButton(`Retry ${name}`);
  }

  test('a retry makes no second copy', async () => {
    const { services } = await openEditor();
    await failUpload(services, 'fade.jpg');

    await pressButton('Retry fade.jpg');

    expect(await findButton('Photo 1 of 1')).toBeOnTheScreen();
  });

  test('it prevents the save', async () => {
    const { services } = await openEditor({ path: '/edit-profile' });
    await failUpload(services, 'fade.jpg');

    await pressButton('Save');

    expect(await screen.findByText(/hasn’t finished uploading/)).toBeOnTheScreen();
  });

  test('the refused save keeps the form', async () => {
    const { services } = await openEditor({ path: '/edit-profile' });
    await fillField('Bio', 'Curly cuts');
    await failUpload(services, 'fade.jpg');

    await pressButton('Save');

    await screen.findByText(/hasn’t finished uploading/);
    expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Curly cuts');
  });

  test('files that are queued when the connection drops are sent when it returns', async () => {
    await openEditor({ path: '/profile' });
    await addPhotos([{}, {}]);
    setNetworkConnected(false);
    await waitFor(() => expect(screen.getAllByText('Waiting to upload…')).toHaveLength(2));

    setNetworkConnected(true);

    expect(await findButton('Photo 2 of 2')).toBeOnTheScreen();
  });

  test('a PDF that needs a password is refused with that cause', async () => {
    await openEditor({ path: '/edit-profile' });
    await mockPdfSelection({ contents: await factories.createPdf({ userPassword: 'secret' }) });

    await pressButton('Upload resume (PDF)');

    expect(await screen.findByRole('alert')).toHaveTextContent(/needs a password/);
  });
});

describe('camera', () => {
  async function openCamera(options) {
    const { services } = await openEditor();
    await mockCamera(options);
    await pressButton('Add photos');
    await pressButton('Take a photo');
    return services;
  }

  test('a confirmed picture joins the portfolio', async () => {
    await openCamera();

    await pressButton('Take picture');
    await pressButton('Use photo');

    expect(await findButton('Photo 1 of 1')).toBeOnTheScreen();
  });

  test("the picture follows the phone's physical orientation", async () => {
    await openCamera();

    await findButton('Take picture');

    expect(
      screen.UNSAFE_getByProps({ facing: 'back' }).props.responsiveOrientationWhenOrientationLocked,
    ).toBe(true);
  });

  test('a denied permission offers the system settings', async () => {
    const { adapters } = await openCamera({ isGranted: false });

    await pressButton('Open settings');

    expect(adapters.system.openSettings).toHaveBeenCalled();
  });
});

describe('portfolio', () => {
  test("a screen reader's move action saves the new order", async () => {
    const { account } = await openEditor({ captions: ['Fade', 'Bob'] });

    await runAccessibilityAction('Photo 1 of 2, Fade', 'moveLater');

    await waitFor(async () =>
      expect(await factories.listOwnMedia(account, 'portfolio')).toMatchObject([
        { caption: 'Bob' },
        { caption: 'Fade' },
      ]),
    );
  });

  test('a caption can be changed', async () => {
    await openEditor({ captions: ['Fade'] });
    await runAccessibilityAction('Photo 1 of 1, Fade', 'activate');

    await fillField('Caption', 'Skin fade');
    await pressButton('Save');

    expect(await findButton('Photo 1 of 1, Skin fade')).toBeOnTheScreen();
  });

  test('a photo is deleted after a confirmation', async () => {
    await openEditor({ captions: ['Fade', 'Bob'] });
    await runAccessibilityAction('Photo 1 of 2, Fade', 'activate');

    await pressButton('Delete photo');
    await pressButton('Delete');

    expect(await findButton('Photo 1 of 1, Bob')).toBeOnTheScreen();
  });

  test('the gallery steps to the next photo and its caption', async () => {
    await renderApp({ account: await createPortfolio(['Fade', 'Bob', 'Braids']), path: '/profile' });
    await pressButton('Bob');

    await pressButton('Next photo');

    expect(await findHeading('Photo 3 of 3')).toBeOnTheScreen();
    expect(screen.getByText('Braids')).toBeOnTheScreen();
  });
});

describe('carousel', () => {
  async function touchFirstPhoto({ startX, endX }) {
    const owner = await factories.createOwner(backend);
    const photo = await factories.uploadMedia(owner, { kind: 'business' });
    const business = await factories.createBusiness(owner, { photoMediaIds: [photo.id] });
    await renderApp({ account: owner, path: `/businesses/${business.id}` });
    const button = await findButton('Photo 1 of 1');
    fireEvent(button, 'pressIn', { nativeEvent: { pageX: startX } });
    fireEvent.press(button, { nativeEvent: { pageX: endX } });
  }

  test('a tap opens the gallery', async () => {
    await touchFirstPhoto({ startX: 200, endX: 203 });

    expect(screen.getByRole('heading', { name: 'Photo' })).toBeOnTheScreen();
  });

  test('a swipe does not open the gallery', async () => {
    await touchFirstPhoto({ startX: 200, endX: 80 });

    expect(screen.queryByRole('heading', { name: 'Photo' })).toBeNull();
  });
});

describe('documents', () => {
  test('a certification PDF is listed under its file name', async () => {
    await openEditor({ path: '/edit-profile' });
    await mockPdfSelection({ name: 'Hồ sơ.PDF' });

    await pressButton('Add certification');
    await pressButton('Choose a PDF');

    expect(await findButton('Edit Hồ sơ.PDF')).toBeOnTheScreen();
  });

  test('the PDF viewer receives the token in a header, not in the URL', async () => {
    const account = await createPortfolio();
    const resume = await factories.uploadMedia(account, { kind: 'resume' });
    await renderApp({ account, path: '/profile' });

    await pressButton(/resume\.pdf/);

    expect(await screen.findByTestId('pdf-viewer')).toHaveProp('source', {
      uri: `${backend.url}/media/${resume.id}?size=display`,
      headers: { Authorization: `Bearer ${account.token}` },
    });
  });
});
