import {launchImageLibrary} from 'react-native-image-picker';
import {nativeImagePicker} from './imagePicker';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

function pickWithResponse(response) {
  launchImageLibrary.mockResolvedValue(response);
  return nativeImagePicker.pickImage({maxSizePixels: {width: 240, height: 96}});
}

test('pickImage requests a scaled, re-encoded photo', async () => {
  await pickWithResponse({didCancel: true});

  expect(launchImageLibrary).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    maxWidth: 240,
    maxHeight: 96,
    quality: 0.9,
    includeBase64: true,
  });
});

test.each([
  [{assets: [{base64: '/9j/'}]}, {status: 'picked', base64: '/9j/'}],
  [{didCancel: true}, {status: 'cancelled'}],
  [{errorCode: 'permission'}, {status: 'denied'}],
])('pickImage maps %j to %j', async (response, expected) => {
  expect(await pickWithResponse(response)).toEqual(expected);
});

test('pickImage rejects when the library resolves with another error', async () => {
  await expect(pickWithResponse({errorCode: 'others', errorMessage: 'Unsupported file type'})).rejects.toThrow(
    'errorCode others, errorMessage Unsupported file type',
  );
});
