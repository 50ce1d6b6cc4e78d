import type { ImportResult, ImportKind, ImportPreview } from '@direct-sales/contract';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/types';
import { ChooseFile } from './components/ChooseFile';
import { Imported } from './components/Imported';
import { Preview } from './components/Preview';

export function ImportScreen({ route }: ScreenProps<'Import'>): ReactElement {
  const asked = route.params?.kind;
  const [kind, setKind] = useState<ImportKind>(asked === 'contacts' || asked === 'coupons' ? asked : 'products');
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const [result, setResult] = useState<ImportResult | null>(null);

  function startOver(): void {
    setPreview(null);
    setResult(null);
  }

  if (!preview) return <ChooseFile kind={kind} onKind={setKind} onPreview={setPreview} />;
  if (!result) return <Preview first={preview} onApplied={setResult} onCancel={startOver} />;
  return <Imported kind={preview.kind} result={result} onAnother={startOver} />;
}
