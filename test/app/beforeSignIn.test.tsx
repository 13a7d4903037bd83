import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { AuthPage } from '../../src/components/auth/AuthPage';
import { ServerGate } from '../../src/components/auth/ServerGate';
import { AppProviders } from '../../src/context/AppProviders';
import { createNativeDevice } from '../../src/device/native/createNativeDevice';

const OURS = 'https://moves.example.com';
const Camera = () => null;

function launch() {
  const device = createNativeDevice();
  const cameraPermission = { ...device.cameraPermission, check: async () => 'granted' };
  render(
    <AppProviders device={{ ...device, Camera, cameraPermission }}>
      <ServerGate>{(serverButton) => serverButton}</ServerGate>
    </AppProviders>,
  );
}

async function connectTo(address) {
  fireEvent.changeText(await screen.findByLabelText('Server address'), address);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Connect' })));
}

test('a phone asks once for its server, typed or scanned, and keeps only a safe one that answers', async () => {
  const request = jest.spyOn(axios, 'request').mockImplementation(async ({ baseURL }) => ({
    status: 200,
    data:
      baseURL === OURS
        ? { app: 'ladewell', signupOpen: false, empty: false, publicUrl: OURS }
        : '<html>',
  }));
  launch();

  await connectTo('http://moves.example.com');
  await screen.findByText(/must start with https/);
  expect(request).not.toHaveBeenCalled();

  await connectTo('example.com');
  await screen.findByText(/cannot be reached/);

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Scan the code' })));
  await act(async () => screen.UNSAFE_getByType(Camera).props.onCode(OURS));
  await screen.findByText('Server: moves.example.com');

  screen.unmount();
  launch();
  await screen.findByText('Server: moves.example.com');
});

test('a phone switches to Spanish before anyone signs in', async () => {
  render(
    <AppProviders device={createNativeDevice()}>
      <AuthPage />
    </AppProviders>,
  );
  fireEvent.press(await screen.findByRole('button', { name: 'Español' }));
  expect(await screen.findByText('Del primer estimado a la última caja.')).toBeOnTheScreen();
});
