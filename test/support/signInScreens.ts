import {enterText, pressControl} from './interactions';

/** Presses `label` and returns the code that the emulator's `functionName` responds with. */
export async function pressAndReadCode(phone, label, functionName = 'requestCode') {
  const codePromise = new Promise(resolve =>
    phone.interceptNextCall(functionName, async sendRequest => {
      const response = await sendRequest();
      resolve((await response.clone().json()).result?.codes[0]);
      return response;
    }),
  );
  await pressControl(label);
  return codePromise;
}

export async function requestSignInCode(phone, mobile) {
  await enterText('Mobile number', mobile);
  return pressAndReadCode(phone, 'Continue');
}

export function getWorkspaceKeys(phone) {
  return [...phone.storage.values.keys()].filter(key => key.startsWith('workspaces/'));
}
