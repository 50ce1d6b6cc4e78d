import { Notice, Stack } from '@direct-sales/ui-kit';
import { CameraView, useCameraPermissions, type BarcodeSettings } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useEffect, useRef, type ReactElement } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { TypedCodeField } from './TypedCodeField';
import type { ScannerProps } from './types';

const CODES: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'qr'] };

/** The camera reports each code in view many times a second. One counts again only after this long out of view. */
const OUT_OF_VIEW_MS = 1200;

export function Scanner({ onScan }: ScannerProps): ReactElement {
  const [permission, requestPermission, readPermission] = useCameraPermissions({ request: true });
  const lastSeen = useRef(new Map<string, number>());

  // She may be back from allowing the camera in the phone's settings.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && void readPermission());
    return () => subscription.remove();
  }, [readPermission]);

  function see({ data: code }: { data: string }): void {
    const seenAt = lastSeen.current.get(code) ?? -Infinity;
    lastSeen.current.set(code, Date.now());
    if (Date.now() - seenAt > OUT_OF_VIEW_MS) onScan(code);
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
