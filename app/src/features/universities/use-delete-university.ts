import { remove } from '@grade/domain/records/change';
import type { University } from '@grade/domain/records/select';
import { useWorkspace } from '../../data/use-workspace';
import { useTranslation } from '../../i18n/use-translation';
import { universityTitle } from '../../ui/standing';
import { useSave } from '../../ui/use-save';

/** Deletes with an Undo. The tables and plans stay, since they count only under a live university. */
export function useDeleteUniversity(): (university: University) => Promise<boolean> {
  const { t } = useTranslation('universities');
  const workspace = useWorkspace();
  const save = useSave();
  return ({ id, data }) =>
    save(() => workspace.write([remove('university', id)]), t('deleted', { name: universityTitle(data) }));
}
