import { createApiClient } from '@direct-sales/api-client';
import { routes } from '@direct-sales/contract';
import { KitProvider } from '@direct-sales/ui-kit';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { openSettings, openURL } from 'expo-linking';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { AppState, Platform } from 'react-native';
import { ScanSheet } from '../components/ScanSheet';
import { files } from './files';
import { HostedPage } from './HostedPage';
import { openText } from './reach-out';

const mockDisk = new Map<string, Uint8Array>();
const mockUpload = jest.fn();
let mockCamera = { granted: true, canAskAgain: true };

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(...parts: string[]) {
    const uri = parts.join('/');
    return {
      uri,
      size: mockDisk.get(uri)?.length,
      create: () => undefined,
      write: (bytes: Uint8Array) => mockDisk.set(uri, bytes),
      upload: (url: string, options: object) => mockUpload(uri, url, options),
    };
  },
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(), openURL: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-camera', () => {
  const read = async (): Promise<object> => mockCamera;
  const { createPermissionHook } = jest.requireActual('expo-modules-core');
  return {
    CameraView: 'CameraView',
    useCameraPermissions: createPermissionHook({ getMethod: read, requestMethod: read }),
  };
});

const RECEIPT = { name: '../Receipt 12.pdf', mediaType: 'application/pdf', bytes: Uint8Array.of(1, 2, 3).buffer };

describe('files', () => {
  test('a download is shared from the cache, whatever its name', async () => {
    await files.share(RECEIPT);
    const uri = 'file:///cache/..-Receipt-12.pdf';
    expect(shareAsync).toHaveBeenCalledWith(uri, expect.objectContaining({ mimeType: 'application/pdf' }));
    expect(mockDisk.get(uri)).toEqual(Uint8Array.of(1, 2, 3));
  });

  test('cancelling the print dialog is no failure, but a failed job is', async () => {
    jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
    await expect(files.print(RECEIPT)).resolves.toBeUndefined();
    jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });
    await expect(files.print(RECEIPT)).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
  });

  test('a photo is asked for in a format that the server reads, and a cancelled pick gives nothing', async () => {
    const asset = { uri: 'file:///photo.jpg', fileName: 'Balm.jpg', width: 1, height: 1 };
    mockDisk.set(asset.uri, Uint8Array.of(9, 8));
    const launch = jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ canceled: false, assets: [asset] });
    const file = await files.pickMedia('images');
    expect(file).toMatchObject({ name: 'Balm.jpg', size: 2 });
    // At full quality Android hands over a HEIC file as it is.
    expect(launch.mock.lastCall?.[0]).toMatchObject({ preferredAssetRepresentationMode: 'compatible', quality: 0.8 });

    launch.mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await files.pickMedia('images')).toBeNull();
  });

  test('a photo needs her leave to use the camera', async () => {
    const asset = { uri: 'file:///receipt.jpg', width: 1, height: 1 };
    mockDisk.set(asset.uri, new Uint8Array(4));
    jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: false, assets: [asset] });
    const ask = jest.mocked(requestCameraPermissionsAsync);
    ask.mockResolvedValueOnce({ granted: false } as never).mockResolvedValueOnce({ granted: true } as never);
    await expect(files.takePhoto()).rejects.toThrow('Allow the camera');
    expect(await files.takePhoto()).toMatchObject({ uri: asset.uri, size: 4 });
  });

  test('a video goes to the server from the disk, with its progress', async () => {
    const asset = { uri: 'file:///welcome.mp4', width: 1, height: 1 };
    mockDisk.set(asset.uri, new Uint8Array(4));
    jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ canceled: false, assets: [asset] });
    mockUpload.mockImplementationOnce(async (_uri, _url, { onProgress }) => {
      onProgress({ bytesSent: 1, totalBytes: 4 });
      return { status: 200, headers: {}, body: '{"videoUrl":"/video"}' };
    });
    const client = createApiClient({ serverUrl: () => 'http://server.test', token: 'secret' });
    const onProgress = jest.fn();
    const { body } = (await files.pickMedia('videos'))!;

    expect(await client.call('uploadWelcomeVideo', { body }, { onProgress })).toEqual({ videoUrl: '/video' });
    const { path, method } = routes.uploadWelcomeVideo;
    expect(mockUpload.mock.lastCall).toMatchObject([
      asset.uri,
      `http://server.test${path}`,
      { httpMethod: method, headers: { Authorization: 'Bearer secret' } },
    ]);
    expect(onProgress).toHaveBeenCalledWith(0.25);
  });
});

describe('the scanner', () => {
  const camera = (): ReturnType<typeof screen.UNSAFE_getByType> | undefined =>
    screen.UNSAFE_root.findAll(({ type }: { type: unknown }) => type === 'CameraView')[0];

  async function open(onScan = jest.fn()): Promise<void> {
    render(<ScanSheet visible onScan={onScan} onClose={jest.fn()} />, { wrapper: KitProvider });
    await act(() => jest.advanceTimersByTimeAsync(0));
  }

  test('two codes in view count once each, and again after leaving it', async () => {
    const onScan = jest.fn();
    await open(onScan);
    const see = (data: string): void => camera()?.props.onBarcodeScanned({ data });
    for (let frame = 0; frame < 30; frame++) {
      ['0123', 'https://brand.test'].forEach(see);
      jest.advanceTimersByTime(100);
    }
    jest.advanceTimersByTime(2000);
    see('0123');
    expect(onScan.mock.calls.flat()).toEqual(['0123', 'https://brand.test', '0123']);
  });

  test('a code that stays in view while she types its count is not scanned again, until she opens the scanner anew', async () => {
    const onScan = jest.fn();
    const see = (data: string): void => camera()?.props.onBarcodeScanned({ data });
    async function show(state: { visible: boolean; paused?: boolean }, ms: number): Promise<void> {
      screen.rerender(<ScanSheet {...state} onScan={onScan} onClose={jest.fn()} />);
      await act(() => jest.advanceTimersByTimeAsync(0));
      camera()?.props.onCameraReady();
      await act(() => jest.advanceTimersByTimeAsync(ms));
    }
    await open(onScan);
    see('balm');
    await show({ visible: true, paused: true }, 30_000);
    expect(camera()).toBeUndefined();
    await show({ visible: true }, 2000);
    ['balm', 'soap'].forEach(see);
    expect(onScan.mock.calls.flat()).toEqual(['balm', 'soap']);

    await show({ visible: true, paused: true }, 30_000);
    await show({ visible: true }, 3000);
    see('soap');
    await show({ visible: false }, 0);
    await show({ visible: true }, 0);
    see('soap');
    expect(onScan.mock.calls.flat()).toEqual(['balm', 'soap', 'soap', 'soap']);
  });

  test('a refused camera leads to the settings, and starts when she comes back having allowed it', async () => {
    mockCamera = { granted: false, canAskAgain: false };
    await open();
    expect(camera()).toBeUndefined();
    fireEvent.press(screen.getByRole('button', { name: 'Allow' }));
    expect(openSettings).toHaveBeenCalled();

    mockCamera = { granted: true, canAskAgain: true };
    await act(async () => jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active'));
    expect(camera()).toBeDefined();
  });
});

describe('a hosted page', () => {
  const webView = (): ReturnType<typeof screen.getByLabelText> => screen.getByLabelText('Card');

  test('hands on what the page posts', () => {
    const onMessage = jest.fn();
    render(<HostedPage url="https://gateway.test" title="Card" onMessage={onMessage} />, { wrapper: KitProvider });
    for (const data of ['{"cardToken":"t"}', 'hello']) fireEvent(webView(), 'message', { nativeEvent: { data } });
    expect(onMessage.mock.calls.flat()).toEqual([{ cardToken: 't' }, 'hello']);
  });

  test('offers another try when it does not load', () => {
    const page = render(<HostedPage url="https://gateway.test" title="Card" />, { wrapper: KitProvider });
    const failed = webView();
    render(failed.props.renderError(), { wrapper: KitProvider });
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(page.getByLabelText('Card') === failed).toBe(false);
  });
});

test('a text opens with its body, in the form that the phone takes', async () => {
  await openText('(555) 010-0100 x4', 'A & B');
  expect(openURL).toHaveBeenCalledWith(`sms:5550100100${Platform.OS === 'ios' ? '&' : '?'}body=A%20%26%20B`);
});
