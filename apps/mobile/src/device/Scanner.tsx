import { Notice, Stack } from '@direct-sales/ui-kit';
import { CameraView, useCameraPermissions, type BarcodeSettings } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useEffect, type ReactElement } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { TypedCodeField } from './TypedCodeField';
import type { ScannerProps } from './types';

const CODES: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'qr'] };

export function Scanner({ codes, onScan }: ScannerProps): ReactElement {
  const [permission, requestPermission, readPermission] = useCameraPermissions({ request: true });
  useEffect(() => () => codes.pause(), [codes]);

  // She may be back from allowing the camera in the phone's settings.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && void readPermission());
    return () => subscription.remove();
  }, [readPermission]);

  return (
    <Stack>
      {permission?.granted && (
        <CameraView
          style={styles.camera}
          barcodeScannerSettings={CODES}
          onCameraReady={() => codes.resume()}
          onBarcodeScanned={({ data }) => codes.see(data) && onScan(data)}
        />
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
