import { countOf } from '@direct-sales/domain';
import { Button, Sheet } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { DraftRow } from '../../../components/cart';
import { useAppNavigation } from '../../../navigation/hooks';
import { useAppSelector } from '../../../store';
import { selectDrafts } from '../../../store/drafts';

/** Offers her unfinished sales while the new one has neither items nor a customer. */
export function OtherDrafts(): ReactElement | null {
  const navigation = useAppNavigation();
  const drafts = useAppSelector(selectDrafts);
  const [choosing, setChoosing] = useState(false);
  if (drafts.length === 0) return null;

  const label = `Resume: ${countOf(drafts.length, 'draft')}`;
  return (
    <>
      <Button label={label} icon="history" variant="text" onPress={() => setChoosing(true)} />
      <Sheet visible={choosing} flush title="Drafts" onClose={() => setChoosing(false)}>
        {drafts.map((draft) => (
          <DraftRow
            key={draft.id}
            draft={draft}
            onPress={() => navigation.replace('OrderBuilder', { draftId: draft.id })}
          />
        ))}
      </Sheet>
    </>
  );
}
