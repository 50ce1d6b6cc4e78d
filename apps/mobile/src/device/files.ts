import type { DownloadedFile, FileOnDisk } from '@direct-sales/api-client';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Files, PickedFile } from './types';

function picked(uri: string, name?: string | null): PickedFile {
  const file = new File(uri);
  // React Native's own requests would carry the whole file through JavaScript, as base64.
  const body: FileOnDisk = {
    sendTo: (url, { method, onProgress, ...options }) =>
      file.upload(url, {
        ...options,
        httpMethod: method,
        // A background session waits for a connection without end, and she is watching this one.
        sessionType: 'foreground',
        onProgress: ({ bytesSent }) => onProgress?.(bytesSent / file.size),
      }),
  };
  return { name: name ?? file.name, uri, size: file.size, body };
}

function writeToCache({ name, bytes }: DownloadedFile): string {
  const file = new File(Paths.cache, name.replace(/[^\w.-]+/g, '-'));
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  return file.uri;
}

export const files: Files = {
  async pickDocument() {
    // Phones disagree on the media types of CSV and vCard files, so any file can be chosen and the server judges it.
    const asset = (await getDocumentAsync()).assets?.[0];
    return asset ? picked(asset.uri, asset.name) : null;
  },
  async pickMedia(kind) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: kind,
      quality: 0.8,
      // JPEG and H.264 in place of an iPhone's HEIC and HEVC, which the server and most browsers cannot read.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    return assets?.[0] ? picked(assets[0].uri, assets[0].fileName) : null;
  },
  async takePhoto() {
    if (!(await requestCameraPermissionsAsync()).granted) {
      throw new Error('Allow the camera in your phone’s settings, or choose a photo.');
    }
    const { assets } = await launchCameraAsync({ quality: 0.8 });
    return assets?.[0] ? picked(assets[0].uri, assets[0].fileName) : null;
  },
  share: async (file) => shareAsync(writeToCache(file), { mimeType: file.mediaType, dialogTitle: file.name }),
  async print(pdf) {
    try {
      await printAsync({ uri: writeToCache(pdf) });
    } catch (error) {
      // iOS reports her Cancel as a failure.
      if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },
};
