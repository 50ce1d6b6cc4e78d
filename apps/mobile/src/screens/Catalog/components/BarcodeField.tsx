import { useState, type ReactElement } from 'react';
import { FormText, ScanSheet } from '../../../components';
import type { ProductForm } from '../use-product-form';

export function BarcodeField({ form }: { form: ProductForm }): ReactElement {
  const [scanning, setScanning] = useState(false);

  function take(code: string): void {
    form.setValue('barcode', code, { shouldDirty: true, shouldValidate: true });
    setScanning(false);
  }

  const scan = { icon: 'barcode-scan', label: 'Scan the barcode', onPress: () => setScanning(true) } as const;
  return (
    <>
      <FormText form={form} name="barcode" label="Barcode" kind="code" action={scan} />
      <ScanSheet visible={scanning} onScan={take} onClose={() => setScanning(false)} />
    </>
  );
}
