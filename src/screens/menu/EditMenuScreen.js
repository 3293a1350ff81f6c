import { useState } from 'react';
import { Button } from '../../components/Button';
import { Confirm } from '../../components/Confirm';
import { Dialog } from '../../components/Dialog';
import { Later } from '../../components/Later';
import { Screen } from '../../components/Screen';
import { useGoBack } from '../../hooks/useGoBack';
import { useAppDispatch, useFan } from '../../hooks/useStore';
import { fanActions } from '../../services/store/fanSlice';
import { saveNow } from '../../services/store/fanThunks';
import { menuLayout } from '../../utils/menu';
import { MenuList } from './MenuList';
import { IconStyleSheet } from './IconStyleSheet';

/** @import {Feature} from '../../utils/menu' */

const DISCARD = 'Discard your changes?';

export function EditMenuScreen() {
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const saved = menuLayout(useFan((fan) => fan.menu));
  const [items, setItems] = useState(saved);
  const [restyling, setRestyling] = useState(/** @type {Feature | null} */ (null));
  const [leaving, setLeaving] = useState(/** @type {'saving' | 'asking' | null} */ (null));
  const restyled = items.find(({ featureKey }) => featureKey === restyling);

  async function save() {
    setLeaving('saving');
    dispatch(fanActions.menuSaved(items));
    await dispatch(saveNow());
    goBack();
  }

  return (
    <Screen
      ownScroll
      title="Edit Menu"
      onBack={() =>
        JSON.stringify(items) === JSON.stringify(saved) ? goBack() : setLeaving('asking')
      }
      footer={<Button label="Save" look="raised" disabled={leaving === 'saving'} onPress={save} />}
    >
      <Later>
        <MenuList items={items} onChange={setItems} onRestyle={setRestyling} />
      </Later>
      {restyled && (
        <IconStyleSheet
          item={restyled}
          onChoose={(iconStyleId, forAll) =>
            setItems(
              items.map((item) => (forAll || item === restyled ? { ...item, iconStyleId } : item)),
            )
          }
          onClose={() => setRestyling(null)}
        />
      )}
      {leaving === 'asking' && (
        <Dialog label={DISCARD} onClose={() => setLeaving(null)}>
          <Confirm
            question={DISCARD}
            confirmLabel="Discard"
            cancelLabel="Keep editing"
            onConfirm={goBack}
            onCancel={() => setLeaving(null)}
          />
        </Dialog>
      )}
    </Screen>
  );
}
