import { fork } from 'node:child_process';
import { once } from 'node:events';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import nodeAxios from 'axios/dist/node/axios.cjs';
import { Camera } from 'expo-camera';
import { Dimensions, Linking } from 'react-native';
import { createApp } from '../../../src/createApp';
import { createNativeDevice } from '../../../src/device/native/createNativeDevice';

// A phone's XMLHttpRequest is native code.
axios.defaults.adapter = nodeAxios.getAdapter('http');
jest.spyOn(Camera, 'getCameraPermissionsAsync').mockResolvedValue({ status: 'granted' });
configure({ asyncUtilTimeout: 30_000 });

/** The real server on loopback, with a company whose admin is on the crew of two jobs. */
export async function serveCompany() {
  const child = fork(`${__dirname}/serveCompany.ts`, { execArgv: ['--import', 'tsx'] });
  const [company] = await once(child, 'message');
  return { ...company, stop: () => child.disconnect() };
}

/** Starts the app as `index.ts` does, with nobody signed in. */
export async function launchApp(serverUrl, size) {
  const window = { ...size, scale: 2, fontScale: 1 };
  Dimensions.set({ window, screen: window });
  const device = createNativeDevice();
  device.server.change(serverUrl);
  await device.token.clear();
  const App = createApp(device);
  render(<App />);
  await screen.findByRole('button', { name: 'Sign in' });
}

export async function followLink(path) {
  const listeners = jest.mocked(Linking.addEventListener).mock.calls;
  await act(async () => listeners.at(-1)[1]({ url: `ladewell://app/${path}` }));
}

const measuredViews = new WeakSet();

/** The test renderer computes no layout, and the hour grid and the charts wait for theirs. */
export async function reportLayouts() {
  const event = { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 400, height: 900 } } };
  const views = screen.root.findAll(
    (node) => node.type === 'View' && node.props.onLayout && !measuredViews.has(node),
  );
  await act(async () => {
    for (const view of views) {
      measuredViews.add(view);
      view.props.onLayout(event);
    }
  });
}

export async function signIn(email, password) {
  await followLink('sign-in');
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}
