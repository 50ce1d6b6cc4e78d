import { Notice, Stack } from '@direct-sales/ui-kit';
import { CameraView, useCameraPermissions, type BarcodeSettings } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TypedCodeField } from './TypedCodeField';
import type { ScannerProps } from './types';

const CODES: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'qr'] };

/** The camera reports a code many times a second. It counts again only after this long out of view. */
const OUT_OF_VIEW_MS = 1200;

export function Scanner({ onScan }: ScannerProps): ReactElement {
  const [permission, requestPermission] = useCameraPermissions({ request: true });
  const lastSeen = useRef({ code: '', at: 0 });

  function see({ data: code }: { data: string }): void {
    const previous = lastSeen.current;
    lastSeen.current = { code, at: Date.now() };
    if (code !== previous.code || Date.now() - previous.at > OUT_OF_VIEW_MS) onScan(code);
  }

  return (
    <Stack>
      {permission?.granted && (
        <CameraView style={styles.camera} barcodeScannerSettings={CODES} onBarcodeScanned={see} />
      )}
      {permission?.granted === false && (
        <Notice
          message="Allow the camera to scan barcodes, or type the code."
          action={{
            label: 'Allow',
            onPress: () => void (permission.canAskAgain ? requestPermission() : openSettings()),
          }}
        />
      )}
      <TypedCodeField onScan={onScan} />
    </Stack>
  );
}

const styles = StyleSheet.create({ camera: { height: 220 } });
