import { waitFor } from '@testing-library/react-native';
import { Networking } from 'react-native';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import NativeXMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';

// axios reads these globals when it is loaded.
globalThis.FormData = NativeFormData;
globalThis.XMLHttpRequest = NativeXMLHttpRequest;
const { createApi } = jest.requireActual('../../src/services/api.ts');
const { archive } = jest.requireActual('./archive.ts');

/** Uploads an archived photo, and returns what the native networking module receives. */
async function uploadPhoto() {
  const sendRequest = jest.spyOn(Networking, 'sendRequest').mockClear().mockImplementation();
  const api = createApi({ baseURL: 'https://cuadre.test' }).withToken('token');
  void api.extractReceipt({ form: '606' }, [await archive.getUploadFile('staging/1.jpg')]);
  await waitFor(() => expect(sendRequest).toHaveBeenCalled());
  const [, , , headers, body] = sendRequest.mock.lastCall;
  return { headers, parts: body.getParts() };
}

it('passes the file by URI, after the fields', async () => {
  expect((await uploadPhoto()).parts).toMatchObject([
    { fieldName: 'form', string: '606' },
    {
      fieldName: 'file',
      type: 'image/jpeg',
      uri: expect.stringMatching(/^file:.*staging\/1\.jpg$/),
    },
  ]);
});

it('leaves Content-Type to the native module, which adds the boundary', async () => {
  expect((await uploadPhoto()).headers).not.toHaveProperty('content-type');
});
