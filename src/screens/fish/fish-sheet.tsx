import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { renameItem, setItemHidden } from '../../books/items/item-store';
import type { Item } from '../../books/tables';
import { COMMON_FISH, PRESET_CHARGES } from '../../domain/presets';
import { createLabelSearch, formatLabel, resolveLabel } from '../../text/presets';
import { InlineWarning } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Caption } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { FormSheet } from '../common/form-containers';
import { PresetField } from '../common/reason-field';
import { useBooks } from '../common/services';
import { useAction, useFormAction } from '../common/use-action';
import { useSheetDraft } from '../common/use-draft';

const MAX_SUGGESTION_COUNT = 20;

interface FishSheetProps {
  item: Item;
  /** All items, `item` included. */
  items: Item[];
  onClose: () => void;
}

/** Renames, merges or hides one fish or charge. */
export function FishSheet({ item, items, onClose }: FishSheetProps): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const label = formatLabel(t, item.name);
  const isHidden = item.hiddenAt !== null;
  const form = useForm({ defaultValues: { name: label } });
  const { isDirty } = useFormState({ control: form.control });

  const others = items.filter((other) => other.unit === item.unit && other.id !== item.id);
  const otherNames = [...new Set([...createLabelSearch(t, others)(label), ...others])].map((other) => other.name);
  const newName = resolveLabel(t, useWatch({ control: form.control, name: 'name' }), [
    ...otherNames,
    ...COMMON_FISH,
    ...PRESET_CHARGES,
  ]);
  const isMerging = otherNames.includes(newName);

  const draft = useSheetDraft(form, `fish ${item.id}`);
  const rename = useFormAction(form, {
    execute: () => draft.write(renameItem, item.id, isDirty || isMerging ? newName : item.name),
    onSuccess: onClose,
  });
  const hiding = useAction({ execute: () => books.write(setItemHidden, item.id, !isHidden), onSuccess: onClose });

  return (
    <FormSheet
      title={label}
      form={form}
      action={rename}
      footer={
        isMerging && (
          <InlineWarning message={t('fish.mergeWarning', { name: label, keptName: formatLabel(t, newName) })} />
        )
      }
      submitLabel={isMerging ? t('fish.merge') : t('common.save')}
      onClose={onClose}
    >
      <PresetField
        form={form}
        name="name"
        label={t('fish.name')}
        suggestions={{ label: t('fish.mergeWith'), values: otherNames.slice(0, MAX_SUGGESTION_COUNT) }}
        formatValue={formatLabel}
      />
      <Caption>{t('fish.renameHint')}</Caption>
      {!isDirty && (
        <Button
          variant="secondary"
          icon={isHidden ? Eye : EyeOff}
          label={isHidden ? t('fish.unhide') : t('fish.hide')}
          onPress={hiding.run}
        />
      )}
      <FailureNotice failure={hiding.failure} />
    </FormSheet>
  );
}
